import History from 'lucide-react-native/icons/history';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { suggestPreDilutions } from '../../domain/reverseTranscription/preDilution';
import { formatRunChanges } from '../../domain/reverseTranscription/runChanges';
import { isOverdrawnRow } from '../../domain/reverseTranscription/runRow';
import { MIN_PIPETTED_VOLUME_UL } from '../../domain/volumes';
import { Banner } from '../../ui/feedback/Banner';
import { SPACING } from '../../ui/theme/tokens';
import { formatProductNames } from '../common/stockProblems';
import type { RunPartProps } from './runSheet';

/** Problems that concern more than one cell. Renders nothing if there are none. */
export function RunBanners({
  calculation,
  openSheet,
  style,
}: RunPartProps & { style?: StyleProp<ViewStyle> }) {
  const { rows, changes } = calculation;
  const overdrawnRows = rows.filter(isOverdrawnRow);
  const lowVolumeRows = suggestPreDilutions(
    rows.filter((row) => changes.length > 0 || !row.confirmedRow),
  ).map(({ row }) => row);
  if (changes.length + overdrawnRows.length + lowVolumeRows.length === 0) return null;
  return (
    <View style={[{ gap: SPACING.sm }, style]}>
      {overdrawnRows.length > 0 && (
        <Banner
          tone="error"
          title="More RNA used than there was"
          message={`Changes from two devices overdraw ${formatProductNames(overdrawnRows)}. Undo a confirmation or correct the usable volume.`}
        />
      )}
      {changes.length > 0 && (
        <Banner
          tone="warning"
          icon={History}
          title={formatRunChanges(changes)}
          message="Reconfirm to count the cDNA as stock."
        />
      )}
      {lowVolumeRows.length > 0 && (
        <Banner
          tone="warning"
          title={`RNA volume under ${MIN_PIPETTED_VOLUME_UL} µL`}
          message={formatProductNames(lowVolumeRows)}
          action={{ label: 'Pre-dilute', onPress: () => openSheet({ name: 'preDilution' }) }}
        />
      )}
    </View>
  );
}
