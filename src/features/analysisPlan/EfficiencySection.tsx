import { IDEAL_EFFICIENCY_PERCENT } from '../../domain/analysis/planGenes';
import { isUnusualEfficiency } from '../../domain/efficiency';
import { formatFieldText } from '../../domain/formatNumber';
import { Card } from '../../ui/content/Card';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { Separator } from '../../ui/content/Separator';
import { GeneSymbol } from '../../ui/content/Text';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { Banner } from '../../ui/feedback/Banner';
import { UNUSUAL_EFFICIENCY_WARNING } from '../common/efficiencyText';
import { useStackNavigation } from '../common/routes';
import { type EfficiencyText, mergeEfficiencyTexts } from './efficiencyFields';
import { EfficiencyGrid } from './EfficiencyGrid';
import { usePlanFormContext } from './usePlanForm';

function EfficiencyActions() {
  const navigation = useStackNavigation();
  const { data, settings, efficiencyFields, efficiencyTexts, setEfficiencyTexts } =
    usePlanFormContext();
  const defaultTexts = efficiencyFields
    .filter(({ text }) => text.trim() === '')
    .map(({ geneName }) => ({ geneName, text: formatFieldText(IDEAL_EFFICIENCY_PERCENT) }));
  const primerTexts = efficiencyFields
    .filter(
      (field) =>
        field.primerEfficiencyPercent !== null &&
        field.primerEfficiencyPercent !== field.efficiencyPercent,
    )
    .map(({ geneName, primerEfficiencyPercent }) => ({
      geneName,
      text: formatFieldText(primerEfficiencyPercent),
    }));

  const renderFillRow = (title: string, updates: EfficiencyText[]) =>
    settings.isEfficiencyCorrected &&
    updates.length > 0 && (
      <ListRow
        title={title}
        titleColor="accent"
        hasChevron={false}
        onPress={() => setEfficiencyTexts(mergeEfficiencyTexts(efficiencyTexts, updates))}
      />
    );

  return (
    <ListSection>
      {renderFillRow('Fill blanks with 100 %', defaultTexts)}
      {renderFillRow('Use the primers’ saved values', primerTexts)}
      <ListRow
        title="Standard curves"
        onPress={() => navigation.navigate('StandardCurves', { experimentId: data.experiment.id })}
      />
    </ListSection>
  );
}

export function EfficiencySection() {
  const { settings, updateSettings, efficiencyFields } = usePlanFormContext();
  const unusualGeneNames = efficiencyFields
    .filter(
      ({ efficiencyPercent }) =>
        efficiencyPercent !== null && isUnusualEfficiency(efficiencyPercent),
    )
    .map(({ geneName }) => geneName);
  return (
    <>
      <Card>
        <SwitchRow
          title="Correct for efficiency"
          value={settings.isEfficiencyCorrected}
          onChange={(isEfficiencyCorrected) => updateSettings({ isEfficiencyCorrected })}
        />
        {settings.isEfficiencyCorrected && <EfficiencyGrid />}
        <Separator />
        <EfficiencyActions />
      </Card>
      {settings.isEfficiencyCorrected && unusualGeneNames.length > 0 && (
        <Banner
          tone="warning"
          title={UNUSUAL_EFFICIENCY_WARNING}
          message={
            <>
              Check the efficiency of <GeneSymbol>{unusualGeneNames.join(', ')}</GeneSymbol>.
            </>
          }
        />
      )}
    </>
  );
}
