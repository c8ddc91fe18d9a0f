import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface MeasuredHeight {
  height: number;
  handleLayout(event: LayoutChangeEvent): void;
}

/** Keeps the last height while the view is hidden and measures zero. */
export function useMeasuredHeight(estimatedHeight: number): MeasuredHeight {
  const [height, setHeight] = useState(estimatedHeight);
  return {
    height,
    handleLayout({nativeEvent: {layout}}) {
      if (layout.height > 0) {
        setHeight(layout.height);
      }
    },
  };
}
