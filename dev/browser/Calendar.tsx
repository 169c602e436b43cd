import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  addMonths,
  dayInMonth,
  dayNumber,
  daysInMonth,
  monthOf,
} from '../../domain/calendar';
import { formatDay, formatMonth } from '../../domain/dateText';
import Text from '../../src/components/base/Text';
import Stepper from '../../src/components/controls/Stepper';
import Touchable from '../../src/components/controls/Touchable';
import type { DayPickerProps } from '../../src/services/phone';
import { layout, TOUCH_SIZE } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/ThemeContext';

const Calendar = ({ value, min, max, language, onPick }: DayPickerProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [month, setMonth] = useState(monthOf(value));
  const first = dayInMonth(month, 1);
  const daysSinceMonday = (new Date(first).getUTCDay() + 6) % 7;
  const days = Array.from(
    { length: daysSinceMonday + daysInMonth(month) },
    (_, index) => addDays(first, index - daysSinceMonday),
  );
  return (
    <>
      <Stepper
        value={formatMonth(month, language)}
        backLabel={t('usage.previousMonth')}
        forwardLabel={t('usage.nextMonth')}
        canGoBack={month > monthOf(min)}
        canGoForward={month < monthOf(max)}
        onStep={by => setMonth(addMonths(month, by))}
      />
      <View style={styles.grid}>
        {days.slice(0, 7).map(day => (
          <Text
            key={day}
            variant="caption"
            color="muted"
            align="center"
            style={styles.column}
          >
            {formatDay(day, language, 'weekday').slice(0, 3)}
          </Text>
        ))}
        {days.map(day => {
          const disabled = day < min || day > max;
          return (
            <Touchable
              key={day}
              aria-label={formatDay(day, language, 'longWithYear')}
              disabled={disabled}
              onPress={() => onPick(day)}
              style={[
                layout.centered,
                styles.column,
                styles.day,
                day === value && { backgroundColor: colors.text },
              ]}
            >
              <Text
                variant={disabled ? 'body' : 'strong'}
                color={
                  (disabled && 'fieldEdge') || (day === value ? 'card' : 'text')
                }
              >
                {dayNumber(day)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -16 },
  column: { width: '14.28%' },
  day: { height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2 },
});

export default Calendar;
