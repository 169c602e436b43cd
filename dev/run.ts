import { MINUTE } from '../domain/calendar';
import { FUNCTIONS_URL, PAGE_URL, PORTS } from './addresses';
import { devApi } from './devApi';
import { runCommand, untilStopped } from './tooling/command';
import { EMULATOR_LOG, startEmulators } from './tooling/emulators';
import { servePage } from './tooling/page';
import { requireFreePort } from './tooling/prerequisites';

/** Each function is its own process, which the first visitor should not wait for. */
const warmUp = (name: string) =>
  fetch(`${FUNCTIONS_URL}/${name}`, { method: 'OPTIONS' });

runCommand(async onStop => {
  await requireFreePort('page', PORTS.page);
  await startEmulators(onStop, { watch: true });
  await Promise.all([
    devApi('/sample', {}),
    ...['requestCode', 'verifyCode', 'api', 'paymentWebhook'].map(warmUp),
  ]);

  await servePage(onStop);

  // The emulator fires no schedule.
  const timer = setInterval(
    () => devApi('/sweep', {}).catch(console.error),
    MINUTE,
  );
  onStop(() => clearInterval(timer));

  console.log(`Kunang is running at ${PAGE_URL}`);
  console.log(
    `The emulators' log is ${EMULATOR_LOG}. Ctrl-C stops everything.`,
  );
  return untilStopped();
});
