import type { handset as Handset } from '../../handset';

export const frame = document.querySelector('iframe')!;

const phoneWindow = (): Window => frame.contentWindow!;

/** Missing while the phone's page loads. */
export const handset = (): typeof Handset | undefined => phoneWindow().handset;

/** Returning to the front makes the app ask for the time and its router at once. */
export const nudgeApp = (): void => {
  const phone = handset();
  if (phone?.state().app === 'foreground') {
    phone.set({ app: 'background' });
    phone.set({ app: 'foreground' });
  }
};

const load = (url: string): Promise<unknown> =>
  new Promise(loaded => {
    frame.addEventListener('load', loaded, { once: true });
    phoneWindow().location.replace(url);
  });

/** `whileStopped` can change the app's storage without the app writing it back. */
export const restartApp = async (whileStopped?: () => void): Promise<void> => {
  handset()?.set({ app: 'foreground' });
  await load('about:blank');
  whileStopped?.();
  await load(frame.src);
};

export const reinstallApp = (): Promise<void> =>
  restartApp(() => localStorage.clear());

export const openLink = (url: string): void => {
  handset()?.set({ app: 'foreground' });
  handset()?.links.emit(url);
};
