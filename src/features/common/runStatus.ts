import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import History from 'lucide-react-native/icons/history';
import Pipette from 'lucide-react-native/icons/pipette';
import type { RunStatus } from '../../data/queries/runCalculation';
import type { StatusBadgeProps } from '../../ui/content/StatusBadge';

export const RUN_STATUS_BADGES: Record<RunStatus, StatusBadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral', icon: CircleDashed },
  calculated: { label: 'Calculated', tone: 'neutral', icon: Pipette },
  confirmed: { label: 'Confirmed', tone: 'accent', icon: Check },
  stale: { label: 'Reconfirm stock', tone: 'warning', icon: History },
};
