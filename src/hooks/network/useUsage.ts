import { useState } from 'react';
import { addMonths, monthOf } from '../../../domain/calendar';
import type { UsageMonth } from '../../../domain/records';
import {
  forecastQuota,
  percentUsed,
  quotaLevel,
  quotaOf,
  sumUsage,
} from '../../../domain/usage';
import { selectSubscription } from '../../store/selectors';
import { useHasPassed } from '../useClock';
import { useToday } from '../useToday';
import { useRecord } from '../useFeed';
import { useAppSelector, useRuntime } from '../useRuntime';

const useUsageId = (month: string): string =>
  useAppSelector(state => `${state.session.account?.customerId}_${month}`);

/** Null is unlimited. It drops by itself at the moment an add-on ends. */
const useQuota = (): number | null => {
  const { now } = useRuntime();
  const subscription = useAppSelector(selectSubscription);
  const endsAt = subscription?.nextAddOnEndsAt;
  useHasPassed(endsAt ? Date.parse(endsAt) : 0);
  return subscription ? quotaOf(subscription, now()) : null;
};

/** A month with no report has no totals: unknown is not 0. */
const summarise = (usage: UsageMonth | undefined, quotaGB: number | null) => {
  const totals = usage && sumUsage(usage.days);
  return {
    totals,
    quotaGB,
    percent:
      totals && quotaGB ? percentUsed(totals.totalGB, quotaGB) : undefined,
    level: quotaLevel(usage?.days ?? [], quotaGB),
  };
};

export type UsageSummary = ReturnType<typeof summarise>;

export const useUsageThisMonth = (): UsageSummary => {
  const id = useUsageId(monthOf(useToday()));
  return summarise(
    useAppSelector(({ records }) => records.byId.usage?.[id]),
    useQuota(),
  );
};

export const useUsageByMonth = () => {
  const today = useToday();
  const [monthsBack, setMonthsBack] = useState(0);
  const month = addMonths(monthOf(today), -monthsBack);
  const { record: usage, ...source } = useRecord('usage', useUsageId(month));
  const startDate = useAppSelector(
    state => selectSubscription(state)?.startDate ?? today,
  );
  const current = monthsBack === 0;
  // Today's quota says nothing about an earlier month.
  const quota = useQuota();
  const quotaGB = current ? quota : null;
  return {
    month,
    current,
    usage,
    source,
    summary: summarise(usage, quotaGB),
    forecast:
      usage && quotaGB ? forecastQuota(usage.days, quotaGB, today) : null,
    hasEarlier: month > monthOf(startDate),
    step: (months: number) => setMonthsBack(monthsBack - months),
  };
};
