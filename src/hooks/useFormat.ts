import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '../i18n/format';
import { useAppSelector, useRuntime } from './useRuntime';

export const useFormat = (): Format => {
  const { t } = useTranslation();
  const { now } = useRuntime();
  const language = useAppSelector(state => state.preferences.language);
  return useMemo(() => createFormat(t, language, now), [t, language, now]);
};
