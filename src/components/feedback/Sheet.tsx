import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, layout, TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  text?: string;
  onClose(): void;
}

const Sheet = ({ visible, title, text, onClose, children }: SheetProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    visible && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        onRequestClose={onClose}
      >
        <View
          style={[
            layout.fill,
            { backgroundColor: colors.scrim, paddingTop: top },
          ]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={styles.outside}
          />
          <ScrollView
            bounces={false}
            style={[
              styles.sheet,
              {
                backgroundColor: colors.background,
                borderColor: colors.divider,
              },
            ]}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: GUTTER + bottom },
            ]}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {text ? <Text color="muted">{text}</Text> : null}
            {children}
          </ScrollView>
        </View>
      </Modal>
    )
  );
};

const styles = StyleSheet.create({
  outside: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sheet: {
    flexGrow: 0,
    margin: -1,
    borderWidth: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 24 },
});

export default Sheet;
