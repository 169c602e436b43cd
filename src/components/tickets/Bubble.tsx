import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import Photo from './Photo';

interface Props {
  own: boolean;
  text: string;
  photos: string[];
  note?: string;
  noteIcon?: IconName;
}

const Bubble = ({ own, text, photos, note, noteIcon }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const quiet = own ? 'onNightMuted' : 'muted';
  return (
    <Stack
      gap={4}
      style={[
        styles.bubble,
        own && styles.end,
        photos.length > 0 && styles.wide,
        { backgroundColor: own ? colors.ownBubble : colors.card },
      ]}
    >
      {!own && (
        <Text variant="captionStrong" color="accent">
          {t('chat.team')}
        </Text>
      )}
      {photos.length > 0 && (
        <Row gap={4} style={styles.photos}>
          {photos.map(url => (
            <Photo key={url} url={url} style={styles.photo} />
          ))}
        </Row>
      )}
      {text ? (
        <Text selectable color={own ? 'onNight' : 'text'}>
          {text}
        </Text>
      ) : null}
      {note && (
        <Row gap={4} style={own && styles.end}>
          <Text variant="caption" color={quiet}>
            {note}
          </Text>
          {own && noteIcon && <Icon name={noteIcon} size={13} color={quiet} />}
        </Row>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  end: { alignSelf: 'flex-end' },
  wide: { width: '82%' },
  photos: { marginVertical: 4 },
  photo: { flex: 1, height: 108 },
});

export default Bubble;
