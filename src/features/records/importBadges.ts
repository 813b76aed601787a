import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import { formatCount } from '../../domain/formatNumber';
import type { StatusBadgeProps } from '../../ui/content/StatusBadge';

/** The flags of a replaced import need no review, so they are not counted. */
export function listImportBadges(isReplaced: boolean, openFlagCount: number): StatusBadgeProps[] {
  if (isReplaced) return [{ label: 'Replaced', tone: 'neutral', icon: History }];
  const badges: StatusBadgeProps[] = [{ label: 'Imported', tone: 'accent', icon: Check }];
  if (openFlagCount > 0) {
    badges.push({ label: formatCount(openFlagCount, 'flag'), tone: 'warning', icon: Flag });
  }
  return badges;
}
