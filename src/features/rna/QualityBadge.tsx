import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { QualityRating } from '../../domain/rna/quality';
import { StatusBadge, type StatusBadgeProps } from '../../ui/content/StatusBadge';

const BADGES: Record<QualityRating, StatusBadgeProps> = {
  good: { label: 'Good', tone: 'accent', icon: Check },
  check: { label: 'Check', tone: 'warning', icon: TriangleAlert },
  notMeasured: { label: 'Not measured', tone: 'neutral', icon: CircleDashed },
};

export function QualityBadge({ rating }: { rating: QualityRating }) {
  return <StatusBadge {...BADGES[rating]} />;
}
