import type { AppOnPhone } from '../support/appOnPhone';
import { tourHelp } from './help';
import { tourMoney } from './money';
import { tourNetwork } from './network';
import { tourStates } from './states';
import { tourVisitor } from './visitor';

/** A walk that calls `stop` at each screen and state worth looking at. */
export type Tour = (
  app: AppOnPhone,
  stop: (name: string, landmark: string | RegExp) => Promise<void>,
) => Promise<void>;

export const tours: Record<string, Tour> = {
  visitor: tourVisitor,
  money: tourMoney,
  network: tourNetwork,
  help: tourHelp,
  states: tourStates,
};
