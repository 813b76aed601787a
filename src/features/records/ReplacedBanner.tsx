import History from 'lucide-react-native/icons/history';
import type { ResultImport } from '../../data/records/importRecords';
import { Banner } from '../../ui/feedback/Banner';

export function ReplacedBanner({
  replacement,
  onOpen,
}: {
  replacement: ResultImport;
  onOpen: () => void;
}) {
  return (
    <Banner
      tone="neutral"
      icon={History}
      title={`Replaced by ${replacement.name}`}
      message="These values are kept for reference. New analyses don’t use them."
      action={{ label: 'Open', onPress: onOpen }}
    />
  );
}
