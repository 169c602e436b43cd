import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhoto } from '../../hooks/tickets/usePhoto';
import { CONTROL_RADIUS, GUTTER, layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Icon from '../base/Icon';
import Text from '../base/Text';
import RoundButton from '../controls/RoundButton';
import Touchable from '../controls/Touchable';

const Viewer = ({ uri, onClose }: { uri: string; onClose(): void }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photos.photo')}
      onRequestClose={onClose}
    >
      <View style={styles.viewer}>
        <Image
          aria-label={t('photos.photo')}
          source={{ uri }}
          resizeMode="contain"
          style={layout.fill}
        />
        <View style={[styles.close, { top: top + GUTTER }]}>
          <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
};

/** An uploaded photo. A tap opens it full screen. */
const Photo = ({
  url,
  style,
}: {
  url: string;
  style: StyleProp<ViewStyle>;
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, problem, retry } = usePhoto(url);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={problem ? undefined : t('photos.open')}
        onPress={uri ? () => setOpen(true) : retry}
        style={[
          layout.centered,
          styles.frame,
          { backgroundColor: colors.neutralTint },
          style,
        ]}
      >
        {uri && (
          <Image
            aria-hidden
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )}
        {!uri && !problem && (
          <ActivityIndicator aria-hidden color={colors.muted} />
        )}
        {problem && (
          <>
            <Icon
              name={problem === 'gone' ? 'slash' : 'refresh-cw'}
              color="muted"
            />
            <Text
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {t(problem === 'gone' ? 'photos.gone' : 'photos.reload')}
            </Text>
          </>
        )}
      </Touchable>
      {open && uri && <Viewer uri={uri} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 4, overflow: 'hidden', borderRadius: CONTROL_RADIUS },
  viewer: { flex: 1, backgroundColor: 'black' },
  close: { position: 'absolute', right: GUTTER },
});

export default Photo;
