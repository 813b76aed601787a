import { getLevelName } from '../../domain/analysis/designVariables';
import type { DesignSample } from '../../domain/analysis/experimentData';
import { setRunChoice } from '../../domain/analysis/planEdits';
import { listPlanGeneNames } from '../../domain/analysis/planGenes';
import { listRepeatedMeasurements } from '../../domain/analysis/planReview';
import { listEligibleSamples } from '../../domain/analysis/resolveDesign';
import { isMeasuredInSeveralRuns, listIndexedGenes } from '../../domain/analysis/wellIndex';
import { ListSection } from '../../ui/content/ListSection';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import type { Option } from '../../ui/sheets/OptionSheet';
import { FIELD_KEYS } from './fieldKeys';
import { MultiPickerRow, SheetRow } from './PickerRows';
import { RepeatedRunsSheet } from './RepeatedRunsSheet';
import { usePlanFormContext } from './usePlanForm';

type InclusionRowProps = {
  fieldKey: string;
  title: string;
  options: Option<string>[];
  leftOutIds: string[];
  onChange: (leftOutIds: string[]) => void;
};

/** Shows the included items as ticked, and reports those that are left out. */
function InclusionRow({ leftOutIds, onChange, ...pickerProps }: InclusionRowProps) {
  const ids = pickerProps.options.map(({ value }) => value);
  const includedIds = ids.filter((id) => !leftOutIds.includes(id));
  return (
    <MultiPickerRow
      {...pickerProps}
      hint="Untick to leave out of this plan"
      summary={`${includedIds.length} of ${ids.length}`}
      values={includedIds}
      onChange={(selectedIds) =>
        onChange([...new Set([...leftOutIds, ...ids])].filter((id) => !selectedIds.includes(id)))
      }
    />
  );
}

export function IncludedDataSection() {
  const { data, design, settings, updateSettings } = usePlanFormContext();
  const describeSample = (sample: DesignSample) =>
    [
      ...settings.factors.map(({ variable }) => getLevelName(sample, variable)),
      sample.biologicalSourceId,
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <ListSection>
      <InclusionRow
        fieldKey={FIELD_KEYS.plates}
        title="Plates"
        options={data.experimentData.runs.map(({ run }) => ({
          value: run.plateId,
          label: run.plateName,
          description: run.fileName,
        }))}
        leftOutIds={settings.leftOutPlateIds}
        onChange={(leftOutPlateIds) => updateSettings({ leftOutPlateIds })}
      />
      <InclusionRow
        fieldKey="samples"
        title="Samples"
        options={listEligibleSamples(design.samples, settings).map((sample) => ({
          value: sample.id,
          label: sample.name,
          description: describeSample(sample),
        }))}
        leftOutIds={settings.leftOutSampleIds}
        onChange={(leftOutSampleIds) => updateSettings({ leftOutSampleIds })}
      />
    </ListSection>
  );
}

/** Hidden unless a gene of the plan spans runs, or the plan has calibrators. */
export function RunsSection() {
  const { data, design, wellIndex, settings, updateSettings } = usePlanFormContext();
  const genes = listIndexedGenes(wellIndex, listPlanGeneNames(settings)).filter(
    (gene) => gene.runs.size > 1,
  );
  const isCalibrator = ({ id }: DesignSample) => settings.calibratorSampleIds.includes(id);
  const candidates = data.experimentData.samples.filter(
    (sample) => isCalibrator(sample) || isMeasuredInSeveralRuns(genes, sample.id),
  );
  if (genes.length === 0 && candidates.length === 0) return null;

  const repeats = listRepeatedMeasurements(wellIndex, design, settings);
  const changedCount = repeats.filter(
    ({ chosenRun, defaultRun }) => chosenRun !== defaultRun,
  ).length;
  const calibratorNames = candidates.filter(isCalibrator).map(({ name }) => name);
  return (
    <>
      <SectionHeader title="Genes in several runs" />
      <ListSection>
        <MultiPickerRow
          fieldKey="calibrators"
          title="Inter-run calibrators"
          hint="Measured in every run; in no group"
          summary={calibratorNames.join(', ') || 'None'}
          options={candidates.map(({ id, name }) => ({ value: id, label: name }))}
          values={settings.calibratorSampleIds}
          onChange={(calibratorSampleIds) => updateSettings({ calibratorSampleIds })}
        />
        {repeats.length > 0 && (
          <SheetRow
            fieldKey="repeats"
            title="Measured again"
            summary={changedCount === 0 ? 'Later run' : `${changedCount} changed`}
            renderSheet={(onClose) => (
              <RepeatedRunsSheet
                repeats={repeats}
                onChoose={(repeat, plateId) =>
                  updateSettings(setRunChoice(settings, repeat, plateId))
                }
                onClose={onClose}
              />
            )}
          />
        )}
        <SwitchRow
          title="The runs are comparable"
          subtitle="Tests without calibrators. The methods text records this."
          value={settings.hasComparableRuns}
          onChange={(hasComparableRuns) => updateSettings({ hasComparableRuns })}
        />
      </ListSection>
    </>
  );
}
