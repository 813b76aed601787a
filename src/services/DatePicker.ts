import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/dates';

export type DatePickerProps = {
  accessibilityLabel: string;
  date: CalendarDate;
  /** The formatted `date`, for platforms whose picker is a dialog without a label of its own. */
  dateText: string;
  textStyle: { color: string; fontFamily: string; fontSize: number };
  accentColor: string;
  onChange: (date: CalendarDate) => void;
};

/** A compact control for the end of a list row. It shows the date and opens the system calendar. */
export type DatePicker = ComponentType<DatePickerProps>;
