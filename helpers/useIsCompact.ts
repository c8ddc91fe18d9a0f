import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True when a narrow screen or large system text leaves no room for columns. */
export function useIsCompact(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
}
