import { addDays, type Day } from '../../../../domain/calendar';
import { formatMonth } from '../../../../domain/dateText';
import type { BillStatus } from '../../../../domain/records';
import { settings } from '../../../../domain/settings';
import Button from '../parts/Button';
import Card from '../parts/Card';
import type { IconName } from '../parts/Icon';
import Status from '../parts/Status';
import { morningOf, moveClock } from '../provider';
import { rupiah, shortDay } from '../words';
import type { AccountProps } from './Panels';

const { remindDaysBefore } = settings.billing;

const STEPS: { name: string; icon: IconName; daysFromDue: number }[] = [
  {
    name: `${remindDaysBefore} days before`,
    icon: 'bell',
    daysFromDue: -remindDaysBefore,
  },
  { name: 'Due date', icon: 'calendar', daysFromDue: 0 },
  { name: 'Overdue', icon: 'alert-circle', daysFromDue: 1 },
];

const PAY_IT = 'Start a payment on the phone, then settle it here.';
const NO_REMINDERS = 'This bill gets no more reminders.';

const WHAT_NEXT: Record<BillStatus, string> = {
  unpaid: PAY_IT,
  overdue: PAY_IT,
  pending: 'Reminders are held while its payment is pending.',
  paid: NO_REMINDERS,
  void: NO_REMINDERS,
};

interface StepProps {
  name: string;
  icon: IconName;
  day: Day | null | undefined;
  passed?: boolean;
}

const Step = ({ name, icon, day, passed }: StepProps) => (
  <Button
    className="step"
    icon={passed ? 'check' : icon}
    disabled={!day || passed}
    onPress={() => day && moveClock(morningOf(day))}
  >
    <span className="strong">{name}</span>
    <span className="muted">
      {day ? shortDay(day) : 'No bill'}
      {passed && ', passed'}
    </span>
  </Button>
);

const BillCalendar = ({
  account: { latestBill: bill, subscription },
  now,
}: AccountProps) => (
  <Card
    title={
      bill
        ? `${formatMonth(bill.period, 'en')} bill · ${rupiah(bill.totalIDR)}`
        : 'No bill yet'
    }
    hint="Each step moves the clock to 09:00 WIB on its day."
    beside={bill && <Status of={bill.status} />}
  >
    <div className="steps">
      {STEPS.map(({ daysFromDue, ...step }) => {
        const day = bill && addDays(bill.dueDate, daysFromDue);
        return (
          <Step
            key={step.name}
            {...step}
            day={day}
            passed={day !== undefined && morningOf(day) <= now}
          />
        );
      })}
      <Step
        name="Issue a bill"
        icon="file-plus"
        day={subscription.nextBillDate}
      />
    </div>
    {bill && <p className="muted">{WHAT_NEXT[bill.status]}</p>}
  </Card>
);

export default BillCalendar;
