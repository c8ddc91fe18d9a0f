import {type ReactElement, type ReactNode, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Props {
  /** The parent stops paging and scrolling while the content is zoomed. */
  onZoomChange(isZoomed: boolean): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pinch, double-tap and pan within the area's own bounds. */
export function ZoomArea({onZoomChange, style, children}: Props): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  const size = useSharedValue({width: 0, height: 0});
  const transform = useSharedValue({scale: 1, x: 0, y: 0});

  function updateZoomState(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed);
    onZoomChange(isNowZoomed);
  }

  function clampTransform(
    scale: number,
    x: number,
    y: number,
  ): typeof transform.value {
    'worklet';
    const maxX = (size.value.width * (scale - 1)) / 2;
    const maxY = (size.value.height * (scale - 1)) / 2;
    return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
  }

  /** Keeps the content under the focal point where it is. */
  function scaleAround(
    targetScale: number,
    focalX: number,
    focalY: number,
  ): typeof transform.value {
    'worklet';
    const {scale, x, y} = transform.value;
    const nextScale = clamp(targetScale, 1, MAX_SCALE);
    const offsetX = focalX - size.value.width / 2;
    const offsetY = focalY - size.value.height / 2;
    const ratio = nextScale / scale;
    return clampTransform(
      nextScale,
      offsetX - (offsetX - x) * ratio,
      offsetY - (offsetY - y) * ratio,
    );
  }

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      transform.value = scaleAround(
        transform.value.scale * scaleChange,
        focalX,
        focalY,
      );
    })
    .onEnd(() => scheduleOnRN(updateZoomState, transform.value.scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = transform.value;
      transform.value = clampTransform(scale, x + changeX, y + changeY);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({x, y}) => {
      const targetScale = transform.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.value = withTiming(scaleAround(targetScale, x, y));
      scheduleOnRN(updateZoomState, targetScale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: transform.value.x},
      {translateY: transform.value.y},
      {scale: transform.value.scale},
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'manipulation'}>
      <View
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          size.set({width: layout.width, height: layout.height})
        }
        style={[styles.area, style]}>
        <Animated.View style={[styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {overflow: 'hidden'},
  content: {flex: 1},
});
