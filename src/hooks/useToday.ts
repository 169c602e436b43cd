import { createContext, useContext } from 'react';
import type { Day } from '../../domain/calendar';

export const TodayContext = createContext<Day>('');

/** Today in WIB. It changes at midnight, also while the app is open. */
export const useToday = (): Day => useContext(TodayContext);
