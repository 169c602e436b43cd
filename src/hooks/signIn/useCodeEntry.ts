import { useRef, useState } from 'react';
import { CODE_LENGTH, extractCode } from '../../../domain/code';
import { detailsOf, type FailureReason } from '../../services/failure';
import type { PendingCode } from '../../services/saved/formats';
import {
  completeSignIn,
  requestCode,
  verifyCode,
  type AcceptedCode,
} from '../../services/signIn';
import { useHasPassed } from '../useClock';
import { useRuntime } from '../useRuntime';
import { useTask } from '../useTask';

/** Verdicts on the code itself. Any other failure keeps what was typed. */
const VERDICTS: FailureReason[] = ['wrong-code', 'code-expired', 'locked'];

export type CodeStep = PendingCode;

export const useCodeEntry = ({
  phone,
  expiresAt,
  resendAt,
  lockedUntil,
}: CodeStep) => {
  const runtime = useRuntime();
  const [code, setCode] = useState('');
  const [rejections, setRejections] = useState(0);
  // A code works once, so its token is kept in case the network drops right after.
  const accepted = useRef<AcceptedCode | null>(null);

  const verify = useTask(async (guess: string) => {
    try {
      accepted.current ??= await verifyCode(runtime, phone, guess);
      await completeSignIn(runtime, phone, accepted.current);
    } catch (error) {
      if (VERDICTS.includes(detailsOf(error).reason)) {
        setCode('');
        setRejections(rejections + 1);
      }
      throw error;
    }
  });

  const resend = useTask(async () => {
    verify.clearFailure();
    await requestCode(runtime, phone);
    accepted.current = null;
    setRejections(0);
    setCode('');
  });

  const unjudged = verify.failure && !VERDICTS.includes(verify.failure.reason);
  return {
    code,
    rejections,
    type: (text: string) => {
      // A pasted code replaces the digits typed before it.
      const added = extractCode(
        text.startsWith(code) ? text.slice(code.length) : text,
      );
      const next = added.length === CODE_LENGTH ? added : extractCode(text);
      if (!verify.busy) {
        setCode(next);
        if (next.length === CODE_LENGTH && next !== code) {
          verify.run(next);
        }
      }
    },
    submit: () => verify.run(code),
    verifying: verify.busy,
    verifyFailure: unjudged ? verify.failure : null,
    resend,
    locked: !useHasPassed(lockedUntil),
    expired: useHasPassed(expiresAt),
    canResend: useHasPassed(resendAt),
  };
};
