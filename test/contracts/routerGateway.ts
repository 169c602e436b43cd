import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '../../domain/calendar';
import { limits } from '../../domain/limits';
import { routerSchema } from '../../domain/records/router';
import type { RouterCommand, RouterGateway } from '../../functions/src/ports';

export interface RouterBench {
  gateway: RouterGateway;
  /** An online router with a device on its WiFi. It gets restarted, renamed and a random password. */
  serial: string;
  /** A router that the gateway knows, switched off. */
  offlineSerial: string;
  /** The same adapter, set up so that it cannot reach its gateway. */
  cutOff: RouterGateway;
  /** Lets time pass. A simulator can move its clock instead. */
  wait?(milliseconds: number): Promise<unknown>;
}

const POLL_SECONDS = 2;
const TEST_TIMEOUT = 15 * MINUTE;

const randomText = (): string => randomBytes(16).toString('hex');

const changeTo = (ssid: string): RouterCommand => ({
  type: 'change',
  ssid,
  password: ` "&<'\\${randomText()} `,
});

/** Declares the Jest tests that every RouterGateway adapter has to pass. */
export const routerGatewayContract = (
  setUp: () => RouterBench | Promise<RouterBench>,
): void => {
  let bench: RouterBench;
  beforeAll(async () => {
    bench = await setUp();
  });

  const rule = (name: string, check: (bench: RouterBench) => Promise<void>) =>
    test(name, () => check(bench), TEST_TIMEOUT);

  /** The first answer that will do, or the last one within a job's deadline. */
  const poll = async <T>(
    ask: () => Promise<T>,
    willDo: (answer: T) => boolean,
  ): Promise<T> => {
    const { wait = sleep } = bench;
    for (let waited = 0; ; waited += POLL_SECONDS) {
      const answer = await ask();
      if (willDo(answer) || waited >= limits.wifiJobSeconds) {
        return answer;
      }
      await wait(POLL_SECONDS * SECOND);
    }
  };

  /** Runs a job to its end, and gives the first name that the router then reports. */
  const ssidAfter = async (command: RouterCommand, jobId = randomText()) => {
    const { gateway, serial } = bench;
    expect(await gateway.startJob(serial, jobId, command)).toBe('accepted');
    const result = await poll(
      () => gateway.readJob(serial, jobId),
      progress => progress !== 'applying',
    );
    expect(result).toBe('done');
    const reading = await poll(
      () => gateway.readRouter(serial),
      ({ online }) => online,
    );
    expect(reading.online).toBe(true);
    return reading.online && reading.ssid;
  };

  // First, since a new password throws the device off.
  rule(
    'an online router has a signal, a name and its devices',
    async ({ gateway, serial }) => {
      const reading = await gateway.readRouter(serial);
      expect(routerSchema.partial().parse(reading)).toMatchObject({
        online: true,
        rssiDbm: expect.any(Number),
        quality: expect.any(String),
        ssid: expect.any(String),
        devices: expect.arrayContaining([expect.anything()]),
      });
    },
  );

  rule(
    'an offline router is an answer, last seen in milliseconds or null',
    async ({ gateway, offlineSerial }) => {
      const reading = await gateway.readRouter(offlineSerial);
      expect(reading.online).toBe(false);
      if (!reading.online && reading.lastSeen !== null) {
        expect(reading.lastSeen).toBeGreaterThan(Date.UTC(2000, 0));
      }
    },
  );

  rule(
    'an unreachable gateway is an error, never "offline", "refused" or "unknown"',
    async ({ cutOff, serial }) => {
      const jobId = randomText();
      await expect(cutOff.readRouter(serial)).rejects.toBeDefined();
      await expect(
        cutOff.startJob(serial, jobId, { type: 'restart' }),
      ).rejects.toBeDefined();
      await expect(cutOff.readJob(serial, jobId)).rejects.toBeDefined();
    },
  );

  rule(
    'a job that was never started is unknown',
    async ({ gateway, serial }) => {
      expect(await gateway.readJob(serial, randomText())).toBe('unknown');
    },
  );

  rule(
    'a change is done only once the router has the name, exactly as typed',
    async () => {
      for (const ssid of ["A&B's <Net>", ' "a\\b" %20 &amp; '.padEnd(32)]) {
        expect(await ssidAfter(changeTo(ssid))).toBe(ssid);
      }
    },
  );

  rule('a job handed over again does not run again', async () => {
    const [jobId, first] = [randomText(), changeTo('Contract first')];
    await ssidAfter(first, jobId);
    await ssidAfter(changeTo('Contract second'));
    await ssidAfter(first, jobId);
    // A second run would be over by the time a later job is.
    expect(await ssidAfter({ type: 'restart' })).toBe('Contract second');
  });

  rule('a restart keeps the name', async () => {
    await ssidAfter(changeTo('Contract kept'));
    expect(await ssidAfter({ type: 'restart' })).toBe('Contract kept');
  });
};
