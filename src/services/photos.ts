import pTimeout from 'p-timeout';
import { SECOND } from '../../domain/calendar';
import { photoChanged } from '../store/unsent';
import { detailsOf, Failure } from './failure';
import type { Runtime } from './runtime';
import type { DraftPhoto } from './saved/formats';

const PHOTOS_IN_MEMORY = 12;
const DOWNLOAD_WITHIN = 45 * SECOND;

const readAsDataUrl = async (
  address: string,
  headers?: Record<string, string>,
) => {
  const response = await fetch(address, { headers });
  if (response.status >= 400) {
    throw new Failure({
      reason: response.status === 404 ? 'photo-gone' : 'unavailable',
    });
  }
  const blob = await response.blob();
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
};

const downloaded = new Map<string, string>();

export const forgetPhotos = (): void => downloaded.clear();

const remember = (url: string, dataUrl: string): string => {
  downloaded.set(url, dataUrl);
  [...downloaded.keys()]
    .slice(0, -PHOTOS_IN_MEMORY)
    .forEach(oldest => downloaded.delete(oldest));
  return dataUrl;
};

/** A photo opens only with the ID token, so its bytes are fetched and not linked. */
export const downloadPhoto = async (
  runtime: Runtime,
  url: string,
): Promise<string> => {
  const download = async () => {
    const token = await (await runtime.loadBackend()).idToken();
    return remember(
      url,
      await readAsDataUrl(url, { Authorization: `Bearer ${token}` }),
    );
  };
  return downloaded.get(url) ?? pTimeout(download(), DOWNLOAD_WITHIN);
};

/** Carries on when its screen is left. The photo's id makes a retry safe. */
export const uploadPhoto = async (
  { store, call }: Runtime,
  { id, uri }: DraftPhoto,
): Promise<void> => {
  store.dispatch(photoChanged({ id, state: 'uploading' }));
  try {
    // The picker's file is temporary, and the phone may have cleared it.
    const dataUrl = await readAsDataUrl(uri).catch(() =>
      Promise.reject(new Failure({ reason: 'photo-gone' })),
    );
    const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
    const { url } = await call('uploadPhoto', { base64, requestId: id });
    remember(url, dataUrl);
    store.dispatch(photoChanged({ id, url, state: 'ready' }));
  } catch (error) {
    const gone = detailsOf(error).reason === 'photo-gone';
    store.dispatch(photoChanged({ id, state: gone ? 'gone' : 'failed' }));
    throw error;
  }
};
