import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { DraftInProgress } from '../../hooks/tickets/useDraft';
import type { DraftPhoto } from '../../services/saved/formats';
import { brandColors } from '../../theme/colors';
import { CONTROL_RADIUS, layout, TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Icon from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../controls/Touchable';
import Row from '../layout/Row';
import Photo from './Photo';

const NotUploaded = ({
  photo: { uri, state },
  onRetry,
}: {
  photo: DraftPhoto;
  onRetry(): void;
}) => {
  const { t } = useTranslation();
  return (
    <Touchable
      disabled={state !== 'failed'}
      onPress={onRetry}
      style={styles.tile}
    >
      <Image
        aria-hidden
        source={{ uri }}
        resizeMethod="resize"
        style={[StyleSheet.absoluteFill, styles.dimmed]}
      />
      <View style={styles.status}>
        {state === 'uploading' ? (
          <ActivityIndicator aria-hidden color={brandColors.onNight} />
        ) : (
          <Icon
            name={state === 'gone' ? 'slash' : 'refresh-cw'}
            color="onNight"
          />
        )}
        <Text
          variant="captionStrong"
          color="onNight"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {state !== 'ready' && t(`photos.${state}`)}
        </Text>
      </View>
    </Touchable>
  );
};

export const AddPhotoTile = ({ onPress }: { onPress(): void }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('photos.add')}
      onPress={onPress}
      style={[
        layout.centered,
        styles.tile,
        styles.add,
        { borderColor: colors.fieldEdge, backgroundColor: colors.background },
      ]}
    >
      <Icon name="camera" size={26} color="accent" />
    </Touchable>
  );
};

const DraftPhotos = ({
  draft,
  children,
}: PropsWithChildren<{ draft: DraftInProgress }>) => {
  const { t } = useTranslation();
  return (
    <Row wrap gap={8}>
      {draft.photos.map((photo, index) => (
        <View key={photo.id}>
          {photo.state === 'ready' && photo.url ? (
            <Photo url={photo.url} style={styles.size} />
          ) : (
            <NotUploaded
              photo={photo}
              onRetry={() => draft.retryPhoto(photo)}
            />
          )}
          <Touchable
            aria-label={t('photos.remove', { number: index + 1 })}
            onPress={() => draft.removePhoto(photo)}
            style={styles.remove}
          >
            <View style={[layout.centered, styles.cross]}>
              <Icon name="x" size={14} color="onNight" />
            </View>
          </Touchable>
        </View>
      ))}
      {children}
    </Row>
  );
};

const size = { width: 88, height: 96 };

const styles = StyleSheet.create({
  size,
  tile: {
    ...size,
    overflow: 'hidden',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: brandColors.night,
  },
  dimmed: { opacity: 0.3 },
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingBottom: 10,
  },
  add: { borderWidth: 1, borderStyle: 'dashed' },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 5,
  },
  cross: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: brandColors.scrim,
  },
});

export default DraftPhotos;
