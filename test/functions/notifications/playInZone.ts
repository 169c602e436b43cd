import fc from 'fast-check';
import { closeWorlds } from '../../support/world';
import { play, scenarios, SEED } from './scenario';

// A process of its own, since Node reads its time zone from the real environment.
const [steps] = fc.sample(scenarios, { seed: SEED, numRuns: 1 });
play(steps)
  .then(diary =>
    process.send!({ minutesBehindUtc: new Date(0).getTimezoneOffset(), diary }),
  )
  .finally(closeWorlds);
