import { useWindowDimensions } from 'react-native';

/** With less room, a row gives up its icon for its text. */
export const ROOM_FOR_ICON = 250;

/** The screen's width in points of ordinary text: large type makes a wide phone a narrow one. */
export function useRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale);
}
