import { httpsCallable, type Functions } from 'firebase/functions';
import { reasonStatus, type RefusalDetails } from '../../../domain/reasons';
import type { ActionOutput, Call } from '../backend';
import { Failure } from '../failure';

const failureOf = ({ details }: { details?: RefusalDetails }): Failure => {
  if (!details?.reason) {
    return new Failure({ reason: 'network' });
  }
  // A newer server may know reasons that this version has no words for.
  return new Failure(
    details.reason in reasonStatus ? details : { reason: 'unavailable' },
  );
};

export const createCall =
  (functions: Functions): Call =>
  async (name, input) => {
    const hasOwnFunction = name === 'requestCode' || name === 'verifyCode';
    const send = httpsCallable<unknown, ActionOutput<typeof name>>(
      functions,
      hasOwnFunction ? name : 'api',
    );
    const reply = await send(
      hasOwnFunction ? input : { action: name, input },
    ).catch(error => Promise.reject(failureOf(error)));
    return reply.data;
  };
