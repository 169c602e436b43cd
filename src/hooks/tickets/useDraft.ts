import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../domain/limits';
import { detailsOf } from '../../services/failure';
import type { PhotoPick, PhotoSource } from '../../services/phone';
import { uploadPhoto } from '../../services/photos';
import type { Draft, DraftPhoto } from '../../services/saved/formats';
import type { RootState } from '../../store';
import { draftEdited, EMPTY_DRAFT } from '../../store/unsent';
import { useFailureText } from '../useFailureText';
import { useAppSelector, useRuntime } from '../useRuntime';

interface PhotoProblem {
  text: string;
  /** Only the phone's settings can fix it. */
  denied?: boolean;
}

/** Text and photos that survive leaving the screen, and a restart. */
export const useDraft = (key: string, maxPhotos: number) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { store, phone } = runtime;
  const failureText = useFailureText();
  const selectDraft = (state: RootState) =>
    state.unsent.drafts[key] ?? EMPTY_DRAFT;
  const draft = useAppSelector(selectDraft);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [choosingSource, setChoosingSource] = useState(false);

  const edit = (change: Partial<Draft>) =>
    store.dispatch(draftEdited(key, change));
  const room = maxPhotos - draft.photos.length;
  const tooMany = { text: t('photos.tooMany', { count: maxPhotos }) };

  const upload = (photo: DraftPhoto) =>
    uploadPhoto(runtime, photo).catch(error =>
      setProblem({ text: failureText(detailsOf(error)) }),
    );

  const pick = async (source: PhotoSource) => {
    const result = await phone.photoPicker
      .pick(source, {
        maxCount: room,
        maxPixels: limits.photoPixels,
      })
      .catch((): PhotoPick => ({ outcome: 'failed' }));
    // Only now: iOS cannot open a picker over a sheet that is closing.
    setChoosingSource(false);
    if (result.outcome === 'denied') {
      setProblem({ text: t(`photos.denied.${source}`), denied: true });
    } else if (result.outcome === 'failed') {
      setProblem({ text: t('reasons.photo-unreadable') });
    } else if (result.outcome === 'picked') {
      // Read again: an upload may have ended while the picker was open.
      const { photos } = selectDraft(store.getState());
      const fitting = result.photos.filter(
        ({ sizeBytes }) => sizeBytes <= limits.photoBytes,
      );
      const added = fitting.slice(0, maxPhotos - photos.length).map(
        ({ uri }): DraftPhoto => ({
          id: nanoid(),
          uri,
          url: null,
          state: 'uploading',
        }),
      );
      if (added.length < result.photos.length) {
        setProblem(
          added.length < fitting.length
            ? tooMany
            : { text: t('reasons.photo-too-large') },
        );
      }
      edit({ photos: [...photos, ...added] });
      added.forEach(upload);
    }
  };

  const unready = draft.photos.find(photo => photo.state !== 'ready');
  return {
    ...draft,
    edit,
    problem,
    choosingSource,
    pick,
    photoUrls: draft.photos.flatMap(photo => photo.url ?? []),
    waitsForPhoto: unready
      ? t(
          unready.state === 'uploading'
            ? 'photos.waitForUpload'
            : 'photos.fixFirst',
        )
      : (false as const),
    addPhoto: () => {
      setProblem(room > 0 ? null : tooMany);
      setChoosingSource(room > 0);
    },
    closeSources: () => setChoosingSource(false),
    openSettings: () => phone.links.openSettings(),
    retryPhoto: (photo: DraftPhoto) => {
      setProblem(null);
      upload(photo);
    },
    removePhoto: ({ id }: DraftPhoto) => {
      setProblem(null);
      edit({ photos: draft.photos.filter(photo => photo.id !== id) });
    },
  };
};

export type DraftInProgress = ReturnType<typeof useDraft>;
