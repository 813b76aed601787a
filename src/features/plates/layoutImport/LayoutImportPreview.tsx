import { useMemo, useState } from 'react';
import type { LayoutDestination } from '../../../data/queries/plates';
import { formatCount } from '../../../domain/formatNumber';
import { formatNameList, listDistinctNames } from '../../../domain/names';
import type { LayoutSample } from '../../../domain/plates/layoutSamples';
import { isPositionInFormat, type PlateFormat } from '../../../domain/plates/positions';
import { countWells } from '../../../domain/plates/wellText';
import { convertLayoutFile } from '../../../formats/layouts/convertLayout';
import type { LayoutFile } from '../../../formats/layouts/layoutFile';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { GeneSymbol } from '../../../ui/content/Text';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { Banner } from '../../../ui/feedback/Banner';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { usePane } from '../../../ui/layout/pane';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { SIZE } from '../../../ui/theme/tokens';
import { ExperimentPickerRow } from '../../common/ExperimentPickerRow';
import { SaveButton } from '../../common/SaveButton';
import { FormatRow } from '../FormatRow';
import { LayoutPreview } from '../LayoutPreview';
import { useSaveLayoutDraft } from '../useSaveLayoutDraft';
import { SkippedRows } from './SkippedRows';

export type NamedLayoutFile = LayoutFile & { name: string };

type LayoutImportPreviewProps = {
  file: NamedLayoutFile;
  destination: LayoutDestination;
  onChangeExperiment: (experimentId: string) => void;
};

type UnknownSamplesBannerProps = {
  samples: readonly LayoutSample[];
  canCreate: boolean;
  onChange: (canCreate: boolean) => void;
};

const MAX_PREVIEW_HEIGHT = 320;
const MAX_LISTED_NAME_COUNT = 6;

function UnknownSamplesBanner({ samples, canCreate, onChange }: UnknownSamplesBannerProps) {
  if (samples.length === 0) return null;
  const names = samples.slice(0, MAX_LISTED_NAME_COUNT).map((sample) => sample.name);
  if (samples.length > names.length) names.push(`${samples.length - names.length} more`);
  return (
    <Banner
      tone={canCreate ? 'accent' : 'warning'}
      title={
        canCreate
          ? `${formatCount(samples.length, 'sample')} will be created`
          : formatCount(samples.length, 'unknown sample')
      }
      message={formatNameList(names)}
      action={{ label: canCreate ? 'Undo' : 'Create', onPress: () => onChange(!canCreate) }}
    />
  );
}

function useConvertedLayout({ file, destination }: LayoutImportPreviewProps) {
  const { choices, plateDetail } = destination;
  const [options, setOptions] = useState({ canCreateSamples: false, areCaseVariantsMerged: false });
  const [chosenFormat, setFormat] = useState<PlateFormat>(plateDetail?.layout.format ?? 96);
  const converted = useMemo(
    () => convertLayoutFile(file, { ...choices, ...options }),
    [file, choices, options],
  );
  const canChooseFormat = file.rows.every((row) => isPositionInFormat(row.position, 96));
  const format = canChooseFormat ? chosenFormat : 384;
  return { ...converted, options, setOptions, format, setFormat, canChooseFormat };
}

export function LayoutImportPreview(props: LayoutImportPreviewProps) {
  const { choices, experiment, plateDetail } = props.destination;
  const { width } = usePane();
  const { saveDraft, saveError, sheets } = useSaveLayoutDraft(props.destination, false);
  const converted = useConvertedLayout(props);
  const { format, wells, draftSamples, caseVariants, options, setOptions } = converted;
  const geneNames = listDistinctNames(wells.map((well) => well.geneName));
  const footer = (
    <BottomActionBar>
      <SaveButton
        label={
          experiment
            ? `Import ${formatCount(countWells(wells), 'well')}`
            : 'Choose an experiment first'
        }
        error={saveError}
        isDisabled={!experiment || wells.length === 0}
        onPress={() => saveDraft({ format, wellsByPlate: [wells], draftSamples })}
      />
    </BottomActionBar>
  );
  return (
    <Screen
      surface="surface"
      header={<ScreenHeader title="Import layout" subtitle={props.file.name} backStyle="cancel" />}
      footer={footer}
    >
      <ScrollContent>
        <UnknownSamplesBanner
          samples={draftSamples}
          canCreate={options.canCreateSamples}
          onChange={(canCreateSamples) => setOptions({ ...options, canCreateSamples })}
        />
        <LayoutPreview
          layout={{ format, wells }}
          samples={[...choices.samples, ...draftSamples]}
          width={Math.min(width, SIZE.maxContentWidth)}
          maxHeight={MAX_PREVIEW_HEIGHT}
          hasToolbar
        />
        <ListSection>
          {plateDetail ? (
            <ListRow title="Plate" value={plateDetail.plate.name} />
          ) : (
            <ExperimentPickerRow
              experimentId={experiment?.id ?? null}
              onChange={props.onChangeExperiment}
            />
          )}
          {converted.canChooseFormat && (
            <FormatRow format={format} onChange={converted.setFormat} />
          )}
          {geneNames.length > 0 && (
            <ListRow
              title={formatCount(geneNames.length, 'gene')}
              subtitle={<GeneSymbol>{geneNames.join(', ')}</GeneSymbol>}
            />
          )}
          {caseVariants.length > 0 && (
            <SwitchRow
              title="Merge names that differ only by case"
              subtitle={caseVariants.map((names) => formatNameList(names)).join('; ')}
              value={options.areCaseVariantsMerged}
              onChange={(areCaseVariantsMerged) =>
                setOptions({ ...options, areCaseVariantsMerged })
              }
            />
          )}
        </ListSection>
        <SkippedRows rows={converted.skippedRows} />
      </ScrollContent>
      {sheets}
    </Screen>
  );
}
