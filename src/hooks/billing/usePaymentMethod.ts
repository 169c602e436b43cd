import { useState } from 'react';
import type { BillOrOrder } from '../../../domain/actions/api';
import { useQuery } from '../useQuery';
import { useRequestId } from '../useRequestId';
import { useRuntime } from '../useRuntime';
import { useTask } from '../useTask';

export const usePaymentMethod = (
  target: BillOrOrder,
  onStarted: (paymentId: string) => void,
) => {
  const { call } = useRuntime();
  const withRequestId = useRequestId();
  const { data: offer, ...source } = useQuery('listPaymentMethods', target);
  const [chosenId, choose] = useState<string>();
  const usable = offer?.methods.filter(method => !method.refusal) ?? [];
  const method =
    usable.find(({ id }) => id === (chosenId ?? offer?.lastMethodId)) ??
    usable[0];

  const start = useTask(async (methodId: string) => {
    const { paymentId } = await withRequestId(id =>
      call('startPayment', {
        ...target,
        methodId,
        requestId: `${id}-${methodId}`,
      }),
    );
    onStarted(paymentId);
  });

  return { offer, source, method, choose, start };
};
