import { useRef } from 'react';
import {
  addDays,
  HOUR,
  instant,
  SECOND,
  WIB_OFFSET,
} from '../../../domain/calendar';
import { formatDay, wallClock } from '../../../domain/dateText';
import { nextSendingTime } from '../../../domain/notices/sendingHours';
import type { Overview } from '../../functions/overview';
import Button from './parts/Button';
import FieldForm from './parts/FieldForm';
import Icon from './parts/Icon';
import { morningOf, moveClock } from './provider';

const Clock = ({ now, clockOffset }: Pick<Overview, 'now' | 'clockOffset'>) => {
  const picker = useRef<HTMLDivElement>(null);
  const { day, time } = wallClock(instant(now), 'en', WIB_OFFSET);
  const moved = Math.abs(clockOffset) > SECOND;
  const nextMorning = morningOf(addDays(day, now < morningOf(day) ? 0 : 1));
  const moveTo = async (wallTime: string) => {
    await moveClock(Date.parse(`${wallTime}Z`) - WIB_OFFSET);
    picker.current?.hidePopover();
  };
  return (
    <section className="clock row" aria-label="Clock">
      <div className="face">
        <time dateTime={instant(now)}>
          {formatDay(day, 'en', 'shortWithYear')}, {time} WIB
        </time>
        <p className="muted">
          {moved ? 'Moved clock' : 'Real time'}
          {nextSendingTime(now) > now && ' · outside sending hours'}
        </p>
      </div>
      <Button onPress={() => moveClock(now + HOUR)}>+1 hour</Button>
      <Button onPress={() => moveClock(nextMorning)}>Next morning</Button>
      <button
        className="button"
        popoverTarget="time-picker"
        aria-label="Pick a time"
        title="Pick a time"
      >
        <Icon name="calendar" />
      </button>
      <Button
        icon="rotate-ccw"
        disabled={!moved}
        onPress={() => moveClock(null)}
      >
        Real time
      </Button>
      <div ref={picker} id="time-picker" popover="auto">
        <FieldForm
          type="datetime-local"
          label="Date and time in WIB"
          action="Move"
          suggestion={`${day}T${time}`}
          onSubmit={moveTo}
        />
      </div>
    </section>
  );
};

export default Clock;
