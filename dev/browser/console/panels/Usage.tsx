import { dayOf, monthOf } from '../../../../domain/calendar';
import { formatMonth } from '../../../../domain/dateText';
import { percentUsed, quotaOf, sumUsage } from '../../../../domain/usage';
import Button from '../parts/Button';
import Card from '../parts/Card';
import { backOffice, sweep } from '../provider';
import type { AccountProps } from './Panels';

const Usage = ({ account: { subscription, usageDays }, now }: AccountProps) => {
  const date = dayOf(now);
  const quota = quotaOf(subscription, now);
  const { totalGB } = sumUsage(usageDays);
  const used = Math.floor(totalGB);

  // A report replaces its day, so it carries what the day already had.
  const add = async (gigabytes: number) => {
    const { downloadGB, uploadGB } = sumUsage(
      usageDays.filter(day => day.date === date),
    );
    const { customerId } = subscription;
    await backOffice('recordUsage', {
      days: [
        { customerId, date, downloadGB: downloadGB + gigabytes, uploadGB },
      ],
    });
    await sweep();
  };

  return (
    <Card
      title={`Usage in ${formatMonth(monthOf(date), 'en', 'month')}`}
      hint={
        quota
          ? `${used} of ${quota} GB · ${percentUsed(totalGB, quota)}%`
          : `${used} GB, on an unlimited package`
      }
    >
      {quota && (
        <progress aria-label="Quota used" value={totalGB} max={quota} />
      )}
      <div className="row wrap">
        <Button onPress={() => add(10)}>Add 10 GB</Button>
        {quota &&
          [80, 100].map(percent => (
            <Button
              key={percent}
              disabled={percentUsed(totalGB, quota) >= percent}
              onPress={() => add((quota * percent) / 100 - totalGB)}
            >
              Fill to {percent}%
            </Button>
          ))}
      </div>
    </Card>
  );
};

export default Usage;
