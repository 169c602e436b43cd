import { useWindowDimensions } from 'react-native';

/** A small phone, or a larger one with large text: what only decorates gives way. */
export const useNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= 360;
};
