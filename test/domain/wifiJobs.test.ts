import { awaitsResult, isRunning, jobAsOf } from '../../domain/wifiJobs';

const deadline = '2027-06-15T02:02:00.000Z';
const DEADLINE = Date.parse(deadline);
const job = (status: string, error: string | null = null): any => ({
  status,
  error,
  deadline,
});

test.each(['queued', 'applying'])(
  'a job left %s has failed from its deadline on',
  status => {
    expect(isRunning(job(status), DEADLINE - 1)).toBe(true);
    expect(jobAsOf(job(status), DEADLINE - 1)).toEqual(job(status));
    expect(isRunning(job(status), DEADLINE)).toBe(false);
    expect(jobAsOf(job(status), DEADLINE)).toEqual(job('failed', 'timeout'));
  },
);

test.each([job('done'), job('failed', 'refused')])(
  "the router's answer $status is final",
  ended => {
    expect(isRunning(ended, DEADLINE - 1)).toBe(false);
    expect(jobAsOf(ended, DEADLINE)).toEqual(ended);
    expect(awaitsResult(ended)).toBe(false);
  },
);

test('a job that timed out may still get a result', () => {
  expect(awaitsResult(job('failed', 'timeout'))).toBe(true);
});
