import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon, { type IconName } from '../components/base/Icon';
import Text from '../components/base/Text';
import Touchable from '../components/controls/Touchable';
import { layout } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import type { TabParams } from './routes';

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Bills: 'file-text',
  Wifi: 'wifi',
  Help: 'life-buoy',
  Account: 'user',
};

interface Props {
  current?: string;
  onSelect(tab: keyof TabParams): void;
}

const TabBar = ({ current, onSelect }: Props) => {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <View
      role="tablist"
      style={[styles.bar, surface, { paddingBottom: insets.bottom }]}
    >
      {(Object.keys(ICONS) as (keyof TabParams)[]).map(name => {
        const selected = name === current;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View
              style={[
                layout.centered,
                styles.pill,
                { backgroundColor: selected ? colors.accentTint : colors.card },
              ]}
            >
              <Icon name={ICONS[name]} color={color} />
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 12,
  },
  pill: { width: 52, height: 30, borderRadius: 15 },
});

export default TabBar;
