import { callerOf } from '../../../functions/src/core/callers';

test('progress for a caller that has hung up is dropped, and fails nothing', async () => {
  const sendChunk = jest.fn().mockRejectedValue(new Error('write EPIPE'));
  const { reportProgress } = callerOf(
    { rawRequest: { get: () => undefined } } as any,
    { sendChunk } as any,
  );
  await expect(reportProgress({ done: 1 })).resolves.toBeUndefined();
  expect(sendChunk).toHaveBeenCalledWith({ done: 1 });
});
