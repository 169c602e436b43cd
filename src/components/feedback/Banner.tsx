import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/colors';
import { CONTROL_RADIUS, layout, TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../controls/Touchable';
import Row from '../layout/Row';

const ICONS: Record<Tone, IconName> = {
  accent: 'alert-triangle',
  success: 'check-circle',
  danger: 'alert-circle',
  info: 'info',
  neutral: 'info',
};

interface BannerAction {
  label: string;
  onPress(): void;
}

interface Props {
  tone: Tone;
  icon?: IconName;
  children: ReactNode;
  /** It is news, so a screen reader says it when it appears. */
  announce?: boolean;
  actions?: BannerAction[];
  onDismiss?(): void;
}

const Banner = ({
  tone,
  icon = ICONS[tone],
  children,
  announce,
  actions = [],
  onDismiss,
}: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(
    announce && typeof children === 'string' ? children : undefined,
  );
  return (
    <Row
      gap={10}
      role={announce ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <View style={layout.fill}>
        <Text variant="strong" color={tone} style={styles.message}>
          {children}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                onPress={onPress}
                style={[layout.centered, styles.control]}
              >
                <Text variant="strong" color={tone} style={styles.action}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <Touchable
          aria-label={t('common.close')}
          onPress={onDismiss}
          style={[layout.centered, styles.control, styles.dismiss]}
        >
          <Icon name="x" size={18} color={tone} />
        </Touchable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: CONTROL_RADIUS },

  message: {
    paddingVertical: 11,
    fontSize: 13,
    lineHeight: 18,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginTop: -16,
  },
  control: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: '100%' },
  action: { fontSize: 13, textDecorationLine: 'underline' },
  dismiss: { marginHorizontal: -12 },
});

export default Banner;
