import { useWindowDimensions } from 'react-native';

/** A small phone, or a larger one with large text: what only decorates gives way. */
export const useNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= 360;
};

/** The least room that a text needs before its neighbour drops to the next line. */
export const useTextRoom = (width: number): { flexBasis: number } => ({
  flexBasis: width * useWindowDimensions().fontScale,
});
