import { type CalendarDate, formatDate } from '../../domain/dates';
import { useServices } from '../../services/Services';
import { ListRow } from '../content/ListRow';
import { getTextStyle } from '../content/Text';
import { useTheme } from '../theme/theme';

type DateRowProps = { title: string; date: CalendarDate; onChange: (date: CalendarDate) => void };

export function DateRow({ title, date, onChange }: DateRowProps) {
  const { DatePicker, clock } = useServices();
  const { colors } = useTheme();
  const picker = (
    <DatePicker
      accessibilityLabel={title}
      date={date}
      dateText={formatDate(date, clock.getTimeMs())}
      textStyle={{ ...getTextStyle('body', '500'), color: colors.accent }}
      accentColor={colors.accent}
      onChange={onChange}
    />
  );
  return <ListRow title={title} trailing={picker} />;
}
