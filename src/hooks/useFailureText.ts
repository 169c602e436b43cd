import { useTranslation } from 'react-i18next';
import type { FailureDetails } from '../services/failure';
import { useFormat } from './useFormat';

export const useFailureText = (): ((failure: FailureDetails) => string) => {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ reason, retryAfterSeconds = 60 }) =>
    t(`reasons.${reason}`, { wait: format.wait(retryAfterSeconds) });
};
