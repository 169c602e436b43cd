import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DayPickerProps } from '../../services/phone';
import { dateOfDay, dayOfDate } from './localDay';

/** Android's dialog. Opening it again resets the choice, so new handlers must not reopen it. */
export const DayDialog = ({
  value,
  min,
  max,
  onPick,
  onDismiss,
}: DayPickerProps): null => {
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dateOfDay(value),
      minimumDate: dateOfDay(min),
      maximumDate: dateOfDay(max),
      onValueChange: (_event, date) => pick(dayOfDate(date)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
  }, [value, min, max]);

  useEffect(
    () => () => {
      DateTimePickerAndroid.dismiss('date');
    },
    [],
  );

  return null;
};
