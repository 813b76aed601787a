import Pipette from 'lucide-react-native/icons/pipette';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/hooks';
import { getPlatePipetting, type PlatePipetting } from '../../data/queries/platePipetting';
import { formatTrimmed } from '../../domain/formatNumber';
import { formatMixName, type QpcrMix, type QpcrMixVolumes } from '../../domain/pipetting/qpcrMixes';
import { ListSection } from '../../ui/content/ListSection';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { GeneSymbol } from '../../ui/content/Text';
import { VirtualList } from '../../ui/content/VirtualList';
import { VolumeRow } from '../../ui/content/VolumeRow';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { MenuButton } from '../../ui/sheets/MenuSheet';
import { SIZE, SPACING } from '../../ui/theme/tokens';
import { CdnaDemandRow } from '../common/CdnaDemandRow';
import { QueryScreen } from '../common/QueryScreen';
import { formatRecipeError } from '../common/recipeForm/recipeFormValues';
import { type ScreenProps, useStackNavigation } from '../common/routes';
import { usePlatingAction } from '../common/usePlatingAction';
import { ComponentName, formatMixSize } from './mixText';
import { MissingGeneBanner, PlatingChangeBanner } from './PlateBanners';
import { RecipeSection } from './RecipeSection';

const ESTIMATED_MIX_HEIGHT = 340;

function formatWellVolume(volumeUl: number): string {
  return `${formatTrimmed(volumeUl, 3)} µL per well`;
}

function MixVolumes({ volumes }: { volumes: QpcrMixVolumes }) {
  return (
    <ListSection>
      {volumes.components.map((component) => (
        <VolumeRow
          key={component.key}
          title={<ComponentName component={component} />}
          subtitle={formatWellVolume(component.volumePerWellUl)}
          volumeUl={component.totalVolumeUl}
        />
      ))}
      <VolumeRow
        isTotal
        title="Mix total"
        subtitle={formatWellVolume(volumes.volumePerWellUl)}
        volumeUl={volumes.totalVolumeUl}
      />
    </ListSection>
  );
}

function MixSection({
  mix: { geneNames, positions, result },
  lossFactor,
}: {
  mix: QpcrMix;
  lossFactor: number;
}) {
  return (
    <View style={styles.section}>
      <SectionHeader
        title={<GeneSymbol>{formatMixName(geneNames)}</GeneSymbol>}
        detail={formatMixSize(positions.length, lossFactor)}
      />
      {result.ok ? (
        <MixVolumes volumes={result.value} />
      ) : (
        <Banner
          tone="error"
          title={`Primers for ${geneNames.length} genes don’t fit`}
          message={`${formatRecipeError(result.error)} Change the recipe.`}
        />
      )}
    </View>
  );
}

function MixesHeader({ pipetting }: { pipetting: PlatePipetting }) {
  const { plate, layout, recipe, mixes } = pipetting;
  return (
    <View style={styles.section}>
      <PlatingChangeBanner pipetting={pipetting} />
      <ListSection>
        <CdnaDemandRow experimentId={plate.experimentId} />
      </ListSection>
      <RecipeSection experimentId={plate.experimentId} plateId={plate.id} recipe={recipe} />
      <MissingGeneBanner wells={layout.wells} />
      {mixes.length === 0 && (
        <Banner
          tone="neutral"
          title="No mixes yet"
          message="Give the plate’s wells a gene to get a master mix for each."
        />
      )}
    </View>
  );
}

function PlateMixes({ pipetting }: { pipetting: PlatePipetting }) {
  const navigation = useStackNavigation();
  const { plate, recipe, mixes } = pipetting;
  const { isPlated, platingAction } = usePlatingAction(plate);
  const header = (
    <ScreenHeader
      title="qPCR mixes"
      subtitle={isPlated ? `Plated · ${plate.name}` : plate.name}
      actions={<MenuButton title={plate.name} actions={[platingAction]} />}
    />
  );
  const openGuide = () =>
    navigation.navigate('PipettingGuide', { plateId: plate.id }, { pop: true });
  const footer = mixes.length > 0 && (
    <BottomActionBar>
      <Button label="Pipetting guide" icon={Pipette} onPress={openGuide} />
    </BottomActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <VirtualList
        data={mixes}
        extraData={mixes}
        keyExtractor={(mix) => mix.key}
        estimatedItemSize={ESTIMATED_MIX_HEIGHT}
        ListHeaderComponent={<MixesHeader pipetting={pipetting} />}
        renderItem={({ item }) => <MixSection mix={item} lossFactor={recipe.lossFactor} />}
      />
    </Screen>
  );
}

export function PlateMixesScreen({ route }: ScreenProps<'PlateMixes'>) {
  return (
    <QueryScreen query={useQuery(getPlatePipetting, route.params.plateId)} title="qPCR mixes">
      {(pipetting) => <PlateMixes pipetting={pipetting} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingHorizontal: SIZE.screenMargin, paddingBottom: SPACING.lg },
});
