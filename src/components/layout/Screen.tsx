import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import type { ColorName } from '../../theme/colors';
import { GAP, GUTTER, layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import StatusBanners from '../feedback/StatusBanners';
import Header, { type HeaderProps } from './Header';

interface Props extends PropsWithChildren, HeaderProps {
  /** In place of the standard header. */
  header?: ReactNode;
  /** Stays at the foot, and above the keyboard. */
  footer?: ReactNode;
  footerColor?: ColorName;
  /** The child is a list that scrolls by itself. */
  list?: boolean;
}

const Screen = ({
  header,
  footer,
  footerColor = 'background',
  list,
  children,
  ...heading
}: Props) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottom = useKeyboardOpen() || heading.tab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layout.fill,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.top}>
        {header ?? <Header {...heading} />}
        <StatusBanners />
      </View>
      {list ? (
        <View style={layout.fill}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      <View
        style={{ paddingBottom: bottom, backgroundColor: colors[footerColor] }}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  top: {
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 8,
  },
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: 16,
  },
  footer: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: 16,
  },
});

export default Screen;
