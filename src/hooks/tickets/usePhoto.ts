import { useEffect, useState } from 'react';
import { detailsOf } from '../../services/failure';
import { downloadPhoto } from '../../services/photos';
import { useOnline, useRuntime } from '../useRuntime';

interface Download {
  url: string;
  uri?: string;
  problem?: 'gone' | 'failed';
}

/** Fetches an uploaded photo, and tries again on coming back online. */
export const usePhoto = (
  url: string,
): Omit<Download, 'url'> & { retry(): void } => {
  const runtime = useRuntime();
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [download, setDownload] = useState<Download>({ url });
  useEffect(() => {
    let current = true;
    downloadPhoto(runtime, url).then(
      uri => current && setDownload({ url, uri }),
      error =>
        current &&
        setDownload({
          url,
          problem: detailsOf(error).reason === 'photo-gone' ? 'gone' : 'failed',
        }),
    );
    return () => {
      current = false;
    };
  }, [runtime, url, online, attempt]);
  return {
    // A recycled list row may still hold another message's photo.
    ...(download.url === url && download),
    retry: () => {
      setDownload({ url });
      setAttempt(attempt + 1);
    },
  };
};
