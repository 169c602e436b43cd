import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import type { DayPickerProps } from '../../services/phone';
import { dateOfDay, dayOfDate } from './localDay';

/** iOS's calendar. It reports a change of month too, but no tap on the day already chosen. */
export const DayCalendar = ({
  value,
  min,
  max,
  language,
  dark,
  onPick,
}: DayPickerProps) => (
  <DateTimePicker
    mode="date"
    display="inline"
    style={styles.calendar}
    value={dateOfDay(value)}
    minimumDate={dateOfDay(min)}
    maximumDate={dateOfDay(max)}
    locale={language}
    themeVariant={dark ? 'dark' : 'light'}
    onValueChange={(_event, date) => onPick(dayOfDate(date))}
  />
);

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
