import { createContext } from 'react';
import type { Format } from '../i18n/format';
import { useProvided } from './useProvided';

export const FormatContext = createContext<Format | null>(null);

export const useFormat = (): Format => useProvided(FormatContext);
