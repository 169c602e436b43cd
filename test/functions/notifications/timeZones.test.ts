import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

const playIn = async (TZ: string) => {
  const child = fork(require.resolve('./playInZone'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TZ },
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  let result;
  child.on('message', message => (result = message));
  const [errors] = await Promise.all([
    text(child.stderr!),
    once(child, 'close'),
  ]);
  if (!result) {
    throw new Error(errors);
  }
  // A push's key comes from the subscriber's id, which is random.
  result.diary.forEach(({ sent }) => sent.forEach(send => delete send.key));
  return result;
};

test('a server in Jakarta, Los Angeles or Auckland bills and sends exactly the same', async () => {
  const zones = await Promise.all(
    ['Asia/Jakarta', 'America/Los_Angeles', 'Pacific/Auckland'].map(playIn),
  );
  expect(zones.map(zone => zone.minutesBehindUtc)).toEqual([-420, 480, -720]);
  const [jakarta, losAngeles, auckland] = zones.map(zone => zone.diary);
  expect(jakarta.flatMap(({ sent }) => sent).length).toBeGreaterThan(5);
  expect(losAngeles).toEqual(jakarta);
  expect(auckland).toEqual(jakarta);
});
