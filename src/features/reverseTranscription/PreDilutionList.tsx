import { formatPipettedVolume, formatTrimmed } from '../../domain/formatNumber';
import type { PreDilution } from '../../domain/reverseTranscription/preDilution';
import { formatProductName } from '../../domain/reverseTranscription/runRow';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { Text } from '../../ui/content/Text';

export function PreDilutionList({ preDilutions }: { preDilutions: readonly PreDilution[] }) {
  return (
    <ListSection>
      {preDilutions.map(({ row, factor, stockVolumeUl, waterVolumeUl }) => (
        <ListRow
          key={row.id}
          title={formatProductName(row)}
          subtitle={`${formatPipettedVolume(stockVolumeUl)} µL RNA + ${formatPipettedVolume(waterVolumeUl)} µL water`}
          trailing={<Text variant="numberMedium">{`1 in ${formatTrimmed(factor)}`}</Text>}
        />
      ))}
    </ListSection>
  );
}
