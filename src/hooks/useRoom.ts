import { useWindowDimensions } from 'react-native';

/** The screen's width in points of ordinary text: large type makes a wide phone a narrow one. */
export function useRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale);
}
