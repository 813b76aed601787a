import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { getCalendarDate, getDayStartTimeMs } from '../domain/dates';
import type { DatePickerProps } from '../services/DatePicker';

export function PhoneDatePicker({
  accessibilityLabel,
  date,
  dateText,
  textStyle,
  accentColor,
  onChange,
}: DatePickerProps) {
  const value = new Date(getDayStartTimeMs(date));
  const onValueChange = (_event: unknown, selectedDate: Date) =>
    onChange(getCalendarDate(selectedDate.getTime()));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={accessibilityLabel}
        mode="date"
        display="compact"
        accentColor={accentColor}
        value={value}
        onValueChange={onValueChange}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${dateText}`}
      android_ripple={{ borderless: true }}
      onPress={() => DateTimePickerAndroid.open({ mode: 'date', value, onValueChange })}
      style={styles.button}
    >
      <Text style={textStyle}>{dateText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 96, minHeight: 48, alignItems: 'flex-end', justifyContent: 'center' },
});
