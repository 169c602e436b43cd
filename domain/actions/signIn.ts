import { z } from 'zod/v3';
import { CODE_LENGTH } from '../code';
import { limits } from '../limits';
import { languageSchema } from '../records/customer';
import { action } from './declare';
import { phone } from './inputs';

/** Each is a callable of its own. */
export const signInActions = {
  requestCode: action(
    'anyone',
    z.object({ phone, language: languageSchema.default('id') }),
    z.object({ expiresInSeconds: z.number(), resendInSeconds: z.number() }),
  ),
  verifyCode: action(
    'anyone',
    z.object({
      phone,
      code: z.string().length(CODE_LENGTH).regex(/^\d+$/),
      deviceName: z.string().trim().max(limits.nameLength).nullish(),
    }),
    z.object({ token: z.string(), activated: z.boolean() }),
  ),
};
