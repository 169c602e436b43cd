import { Platform } from 'react-native';
import type { DayPicker, DayPickerProps } from '../../services/phone';
import { DayCalendar } from './DayCalendar';
import { DayDialog } from './DayDialog';

// Metro defers a named import until it is used, so the library loads with the first calendar.
const DeferredDayCalendar = (props: DayPickerProps) => (
  <DayCalendar {...props} />
);

export const dayPicker: DayPicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', View: DayDialog }
    : { presentation: 'inline', View: DeferredDayCalendar };
