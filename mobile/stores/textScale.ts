import { useWindowDimensions } from 'react-native';

/** The narrowest window, in points at the normal text size, that fits two columns of text. */
const MIN_TWO_COLUMN_WIDTH = 290;

/** Whether the phone's text size setting leaves room for only one column of text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
