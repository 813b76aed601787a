import { View } from 'react-native';
import { formatTrimmed } from '../../domain/formatNumber';
import {
  calculateMasterMixes,
  type MasterMix,
} from '../../domain/reverseTranscription/masterMixes';
import { listAppliedPreDilutions } from '../../domain/reverseTranscription/preDilution';
import {
  formatDuration,
  sumDurationSeconds,
} from '../../domain/reverseTranscription/thermalProfile';
import { ThermalProfileChart } from '../../ui/charts/ThermalProfileChart';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { TintedRow, VolumeRow } from '../../ui/content/VolumeRow';
import { Banner } from '../../ui/feedback/Banner';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SPACING } from '../../ui/theme/tokens';
import { formatLossPercent } from '../common/numberRules';
import { PreDilutionList } from './PreDilutionList';
import { formatPortionCount } from './rowText';
import { RunBanners } from './RunBanners';
import type { RunPartProps } from './runSheet';

function formatPortionVolume(volumeUl: number): string {
  return `${formatTrimmed(volumeUl, 3)} µL per portion`;
}

function MasterMixSection({ mix, lossFactor }: { mix: MasterMix; lossFactor: number }) {
  const isControl = mix.rowType === 'noRt';
  const stepText = `Step ${mix.stepNumber}`;
  return (
    <>
      <SectionHeader
        title={[mix.stepNumber, isControl ? 'No-RT controls' : mix.stepName || 'Master mix'].join(
          ' · ',
        )}
        detail={`${formatPortionCount(mix.portions)} + ${formatLossPercent(lossFactor)}% loss`}
      />
      <View>
        <ListSection>
          {mix.components.map((component) => (
            <VolumeRow
              key={component.id}
              title={component.name}
              subtitle={formatPortionVolume(component.volumePerReactionUl)}
              volumeUl={component.totalVolumeUl}
            />
          ))}
        </ListSection>
        {mix.components.length > 1 && (
          <TintedRow>
            <VolumeRow
              isTotal
              title={`${isControl ? 'No-RT' : stepText} mix, total`}
              subtitle={formatPortionVolume(mix.volumePerPortionUl)}
              volumeUl={mix.totalVolumeUl}
            />
          </TintedRow>
        )}
      </View>
    </>
  );
}

export function MasterMixPanel({ calculation, openSheet }: RunPartProps) {
  const { run, rows } = calculation;
  const { program, kitName, lotNumber } = run.protocol;
  const mixes = calculateMasterMixes(run, rows);
  const preDilutions = listAppliedPreDilutions(rows);
  const editKit = () => openSheet({ name: 'kit' });
  return (
    <ScrollContent style={{ paddingTop: SPACING.md }}>
      <RunBanners calculation={calculation} openSheet={openSheet} />
      {preDilutions.length > 0 && (
        <>
          <SectionHeader title="Pre-dilute the RNA" />
          <PreDilutionList preDilutions={preDilutions} />
        </>
      )}
      {mixes.length === 0 && (
        <Banner
          tone="neutral"
          title="No master mix yet"
          message="It needs a target and a sample that reaches it."
        />
      )}
      {mixes.map((mix) => (
        <MasterMixSection
          key={`${mix.stepNumber}:${mix.rowType}`}
          mix={mix}
          lossFactor={run.lossFactor}
        />
      ))}
      <SectionHeader
        title="Thermal program"
        detail={
          program.length > 0 ? formatDuration(sumDurationSeconds(program)) : 'None in this template'
        }
      />
      <View style={{ paddingHorizontal: SPACING.xs }}>
        <ThermalProfileChart program={program} />
      </View>
      <SectionHeader title="Kit and lot" />
      <ListSection>
        <ListRow title="Kit" value={kitName || 'Add'} onPress={editKit} />
        <ListRow title="Lot" value={lotNumber || 'Add'} onPress={editKit} />
      </ListSection>
    </ScrollContent>
  );
}
