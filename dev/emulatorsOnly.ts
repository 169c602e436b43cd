import { runCommand, untilStopped } from './tooling/command';
import { EMULATOR_LOG, startEmulators } from './tooling/emulators';

runCommand(async onStop => {
  await startEmulators(onStop, { watch: true });
  console.log(
    `The emulators are ready, with no data. Their log is ${EMULATOR_LOG}.`,
  );
  return untilStopped();
});
