import * as logger from 'firebase-functions/logger';
import { runSweep } from '../../../functions/src/sweep/runSweep';
import { createHousehold, ISSUED } from './household';
import { crashing, interrupted } from './interrupt';

const optedIn = async () => {
  const household = await createHousehold();
  const { world, phone, toggle } = household;
  await toggle('whatsapp', true);
  await world.at('2027-06-15 09:00');
  return {
    ...household,
    send: jest.spyOn(world.fakes.whatsApp, 'send'),
    received: () => world.fakes.whatsApp.sentTo(phone),
  };
};

test('nothing goes to WhatsApp without the opt-in', async () => {
  const { world, sweepAt } = await createHousehold();
  await sweepAt('2027-06-15 09:00');
  expect(await world.fakes.whatsApp.sentTo()).toEqual([]);
});

test('it goes in the sending hours, also to a subscriber with no phone signed in', async () => {
  const { api, signInId, sweepAt, received } = await optedIn();
  await api('endSignIn', { signInId });
  await sweepAt('2027-06-15 21:00');
  expect(await received()).toEqual([]);
  await sweepAt('2027-06-16 08:00', '2027-06-16 08:15');
  expect(await received()).toEqual([
    expect.objectContaining({
      template: 'bill_issued',
      language: 'en',
      parameters: { month: 'June', dueDate: '25 June 2027' },
      text: 'Your Kunang bill for June is ready and is due on 25 June 2027. Pay in the Kunang app.',
    }),
  ]);
});

test('a definite refusal is retried, without repeating the push', async () => {
  const { send, sweepAt, received, pushed } = await optedIn();
  send.mockResolvedValueOnce('refused');
  await sweepAt('2027-06-15 09:00', '2027-06-15 09:15', '2027-06-15 12:00');
  expect(await received()).toHaveLength(1);
  expect(await pushed()).toEqual([ISSUED]);
});

test('an unknown outcome is never retried, and is logged for a person', async () => {
  const { world, billId, send, sweepAt, pushed } = await optedIn();
  send.mockRejectedValueOnce(new Error('Timed out'));
  jest.spyOn(world.fakes.push, 'send').mockRejectedValueOnce(new Error('Down'));
  await sweepAt('2027-06-15 09:00', '2027-06-15 09:15');
  expect(await pushed()).toEqual([ISSUED]);
  expect(send).toHaveBeenCalledTimes(1);
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining(billId));
});

test('a crash between sending and recording does not send it again', async () => {
  const { world, sweepAt, received } = await optedIn();
  await runSweep(crashing(await world.server(), 'recording'));
  await sweepAt('2027-06-15 09:15');
  expect(await received()).toHaveLength(1);
});

test('a refusal recorded after its lease ran out is still retried', async () => {
  const { world, send, sweepAt, received } = await optedIn();
  send.mockResolvedValueOnce('refused');
  await runSweep(
    interrupted(await world.server(), 'recording', () =>
      sweepAt('2027-06-15 09:03'),
    ),
  );
  await sweepAt('2027-06-15 09:15');
  expect(await received()).toHaveLength(1);
});
