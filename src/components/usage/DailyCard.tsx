import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayInMonth, dayNumber, daysInMonth } from '../../../domain/calendar';
import type { UsageMonth } from '../../../domain/records';
import { sumUsage } from '../../../domain/usage';
import { useFormat } from '../../hooks/useFormat';
import Text from '../base/Text';
import Stepper from '../controls/Stepper';
import Card from '../layout/Card';
import DailyBars from './DailyBars';

const DailyCard = ({ usage: { month, days } }: { usage: UsageMonth }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const byIndex = new Map(
    days.map(day => [dayNumber(day.date) - 1, sumUsage([day]).totalGB]),
  );
  const values = Array.from({ length: daysInMonth(month) }, (_, index) =>
    byIndex.get(index),
  );
  const [selected, setSelected] = useState(Math.max(0, ...byIndex.keys()));
  const select = (index: number) =>
    setSelected(Math.min(Math.max(index, 0), values.length - 1));

  const describe = (index: number): string => {
    const value = values[index];
    const date = format.day(dayInMonth(month, index + 1), 'short');
    return `${date} · ${
      value === undefined ? t('usage.noData') : format.gigabytes(value)
    }`;
  };

  return (
    <Card>
      <Text role="heading" variant="label">
        {t('usage.perDay')}
      </Text>
      <DailyBars
        values={values}
        selected={selected}
        onSelect={select}
        description={`${t('usage.perDay')}: ${[...byIndex.keys()]
          .map(describe)
          .join('; ')}`}
      />
      <Stepper
        value={describe(selected)}
        backLabel={t('usage.previousDay')}
        forwardLabel={t('usage.nextDay')}
        canGoBack={selected > 0}
        canGoForward={selected < values.length - 1}
        onStep={by => select(selected + by)}
      />
    </Card>
  );
};

export default DailyCard;
