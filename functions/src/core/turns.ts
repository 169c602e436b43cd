const lastInLine = new Map<string, Promise<unknown>>();

/** Runs work that shares a key one at a time, in this process, in order of arrival. */
export const inTurn = async <T>(
  key: string,
  work: () => Promise<T>,
): Promise<T> => {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) {
      lastInLine.delete(key);
    }
  }
};
