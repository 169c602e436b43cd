/** Resolves once what has just been rendered is on the screen. */
export const afterNextFrame = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
