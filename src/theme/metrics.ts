import { StyleSheet } from 'react-native';

export const GUTTER = 20;
export const GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const CONTROL_HEIGHT = 52;
export const TOUCH_SIZE = 44;

const REGULAR = 'PlusJakartaSans-Regular';
const SEMI_BOLD = 'PlusJakartaSans-SemiBold';
const EXTRA_BOLD = 'PlusJakartaSans-ExtraBold';

export const typeScale = StyleSheet.create({
  display: { fontFamily: EXTRA_BOLD, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: REGULAR, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
