import {useWindowDimensions} from 'react-native';

/** In points at the default text size. */
const MIN_ROW_WIDTH = 260;

/** True when system text is so large that it needs the full width of a row. */
export function useHasLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
