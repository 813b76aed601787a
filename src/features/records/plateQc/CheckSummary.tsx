import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useLocalValue, useQuery } from '../../../data/hooks';
import { getReferenceChecks } from '../../../data/queries/dataChecks';
import type { ImportDetails } from '../../../data/queries/importDetails';
import {
  type CheckOutcome,
  summariseReferenceChecks,
  summariseWellChecks,
} from '../../../domain/dataChecks/checkSummary';
import { Icon } from '../../../ui/content/Icon';
import { ListRow } from '../../../ui/content/ListRow';
import { Text } from '../../../ui/content/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { useStackNavigation } from '../../common/routes';

const ICON_SIZE = 18;
const STATUS_ICONS = {
  passed: { icon: Check, color: 'accent' },
  flagged: { icon: TriangleAlert, color: 'warning' },
  notChecked: { icon: Minus, color: 'textSecondary' },
} as const;

function OutcomeRow({ outcome, onPress }: { outcome: CheckOutcome; onPress?: () => void }) {
  const isFlagged = outcome.status === 'flagged';
  return (
    <ListRow
      leading={<Icon {...STATUS_ICONS[outcome.status]} size={ICON_SIZE} strokeWidth={2.5} />}
      title={outcome.title}
      trailing={
        <Text
          variant="subheadline"
          color={isFlagged ? 'warning' : 'textSecondary'}
          weight={isFlagged ? '600' : '400'}
        >
          {outcome.valueText}
        </Text>
      }
      accessibilityLabel={`${outcome.title}, ${outcome.valueText}${isFlagged ? ', flagged' : ''}`}
      onPress={onPress}
    />
  );
}

function ReferenceRows({ experimentId }: { experimentId: string }) {
  const navigation = useStackNavigation();
  const query = useQuery(getReferenceChecks, experimentId);
  const openReferenceChecks = () => navigation.navigate('ReferenceChecks', { experimentId });
  const outcomes: CheckOutcome[] =
    query.status === 'ready'
      ? summariseReferenceChecks(query.value)
      : [
          {
            title: 'Reference genes',
            status: 'notChecked',
            valueText: query.status === 'error' ? 'Couldn’t load' : 'Checking…',
          },
        ];
  return outcomes.map((outcome) => (
    <OutcomeRow key={outcome.title} outcome={outcome} onPress={openReferenceChecks} />
  ));
}

/** The outcome of every check. A replaced import takes no part in the reference checks. */
export function CheckSummary({ details }: { details: ImportDetails }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { cqTerm } = useLocalValue('units');
  const { experimentId } = details.resultImport;
  return (
    <View style={styles.summary}>
      {!details.replacement && <ReferenceRows experimentId={experimentId} />}
      {summariseWellChecks(details.checks, cqTerm).map((outcome) => (
        <OutcomeRow key={outcome.title} outcome={outcome} />
      ))}
      <ListRow
        leading={<Icon icon={SlidersHorizontal} color="textSecondary" size={ICON_SIZE} />}
        title="Thresholds"
        onPress={() => navigation.navigate('CheckThresholds', { experimentId })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    paddingHorizontal: SIZE.screenMargin,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.background,
  },
}));
