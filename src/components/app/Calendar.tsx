import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, dayOf, startOfDay } from '../../../domain/calendar';
import { useNowUntil } from '../../hooks/useClock';
import { FormatContext } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useRuntime';
import { TodayContext } from '../../hooks/useToday';
import { createFormat, localDayOf } from '../../i18n/format';

/** In WIB or in the phone's own zone, whichever comes first. */
const nextMidnight = (now: number): number =>
  Math.min(
    startOfDay(addDays(dayOf(now), 1)),
    new Date(now).setHours(24, 0, 0, 0),
  );

/** One timer for the whole app, so that no screen says "today" about yesterday. */
const Calendar = ({ children }: PropsWithChildren) => {
  const { t } = useTranslation();
  const language = useAppSelector(state => state.preferences.language);
  const now = useNowUntil(nextMidnight);
  const [wib, local] = [dayOf(now), localDayOf(now)];
  const format = useMemo(
    () => createFormat(t, language, { wib, local }),
    [t, language, wib, local],
  );
  return (
    <TodayContext value={wib}>
      <FormatContext value={format}>{children}</FormatContext>
    </TodayContext>
  );
};

export default Calendar;
