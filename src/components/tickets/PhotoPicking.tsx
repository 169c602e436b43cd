import { useTranslation } from 'react-i18next';
import type { DraftInProgress } from '../../hooks/tickets/useDraft';
import Banner from '../feedback/Banner';
import Sheet from '../feedback/Sheet';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';

/** The choice of camera or gallery, and whatever went wrong with the last pick. */
const PhotoPicking = ({ draft }: { draft: DraftInProgress }) => {
  const { t } = useTranslation();
  const { problem } = draft;
  return (
    <>
      {problem && (
        <Banner
          announce
          tone="danger"
          actions={
            problem.denied
              ? [
                  {
                    label: t('common.openSettings'),
                    onPress: draft.openSettings,
                  },
                ]
              : []
          }
        >
          {problem.text}
        </Banner>
      )}
      <Sheet
        visible={draft.choosingSource}
        title={t('photos.add')}
        onClose={draft.closeSources}
      >
        <RowGroup>
          <ListRow
            tile={{ icon: 'camera' }}
            title={t('photos.camera')}
            onPress={() => draft.pick('camera')}
          />
          <ListRow
            tile={{ icon: 'image' }}
            title={t('photos.gallery')}
            onPress={() => draft.pick('gallery')}
          />
        </RowGroup>
      </Sheet>
    </>
  );
};

export default PhotoPicking;
