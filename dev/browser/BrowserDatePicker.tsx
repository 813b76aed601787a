import type { DatePickerProps } from '../../src/services/DatePicker';

/** Shows the formatted date under a transparent date input. */
export function BrowserDatePicker({
  accessibilityLabel,
  date,
  dateText,
  textStyle,
  onChange,
}: DatePickerProps) {
  const { color, fontFamily, fontSize } = textStyle;
  return (
    <span
      style={{
        position: 'relative',
        minWidth: 96,
        lineHeight: '44px',
        textAlign: 'right',
        color,
        fontFamily,
        fontSize,
      }}
    >
      {dateText}
      <input
        type="date"
        aria-label={accessibilityLabel}
        value={date}
        min="1990-01-01"
        max="2999-12-31"
        required
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.validity.valid) onChange(target.value);
        }}
        style={{
          position: 'absolute',
          inset: '-2px 0',
          width: '100%',
          height: 48,
          padding: 0,
          border: 0,
          opacity: 0,
        }}
      />
    </span>
  );
}
