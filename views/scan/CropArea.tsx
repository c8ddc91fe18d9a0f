import {
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  useState,
} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {
  getEdges,
  getFullCrop,
  moveCrop,
  moveCropCorner,
  type Offset,
} from '../../domain/photos/crop';
import type {PhotoDraft, Rectangle, Size} from '../../domain/photos/photo';
import {createUseStyles} from '../../helpers/styles';
import {CornerMarks, CORNERS} from './CornerMarks';
import {OutsideScrim} from './OutsideScrim';

const HANDLE_SIZE = 56;

interface DragAreaProps {
  testID: string;
  onDrag(offset: Offset): void;
  style: StyleProp<ViewStyle>;
}

function DragArea({testID, onDrag, style}: DragAreaProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .withTestId(testID)
    .onChange(({changeX, changeY}) => onDrag({x: changeX, y: changeY}));
  return (
    <GestureDetector gesture={pan}>
      <View testID={testID} collapsable={false} style={style} />
    </GestureDetector>
  );
}

interface Props {
  photo: PhotoDraft;
  /** In the photo's pixels. */
  crop: Rectangle;
  setCrop: Dispatch<SetStateAction<Rectangle>>;
}

/** Shows the whole photo, with a crop whose corners and centre can be dragged. */
export function CropArea({photo, crop, setCrop}: Props): ReactElement {
  const styles = useStyles();
  const [areaSize, setAreaSize] = useState<Size | null>(null);

  function renderContent({width, height}: Size): ReactElement {
    // Android ignores touches outside a parent, so the handles must fit inside.
    const scale = Math.min(
      (width - HANDLE_SIZE) / photo.width,
      (height - HANDLE_SIZE) / photo.height,
    );
    const toAreaRectangle = (pixels: Rectangle): Rectangle => ({
      left: width / 2 + (pixels.left - photo.width / 2) * scale,
      top: height / 2 + (pixels.top - photo.height / 2) * scale,
      width: pixels.width * scale,
      height: pixels.height * scale,
    });
    const toPixels = ({x, y}: Offset): Offset => ({x: x / scale, y: y / scale});
    const cropRectangle = toAreaRectangle(crop);
    const edges = getEdges(cropRectangle);
    return (
      <>
        <PhotoImage
          photo={photo}
          variant="full"
          style={[styles.photo, toAreaRectangle(getFullCrop(photo))]}
        />
        <OutsideScrim size={{width, height}} opening={cropRectangle} />
        <DragArea
          testID="crop-center"
          onDrag={offset =>
            setCrop(current => moveCrop(current, toPixels(offset), photo))
          }
          style={[styles.crop, cropRectangle]}
        />
        <CornerMarks rectangle={cropRectangle} />
        {CORNERS.map((corner, index) => (
          <DragArea
            key={index}
            testID={`crop-${corner.vertical}-${corner.horizontal}`}
            onDrag={offset =>
              setCrop(current =>
                moveCropCorner(current, corner, toPixels(offset), photo),
              )
            }
            style={[
              styles.handle,
              {
                left: edges[corner.horizontal] - HANDLE_SIZE / 2,
                top: edges[corner.vertical] - HANDLE_SIZE / 2,
              },
            ]}
          />
        ))}
      </>
    );
  }

  return (
    <View
      testID="crop-area"
      onLayout={({nativeEvent}) => setAreaSize(nativeEvent.layout)}
      style={styles.area}>
      {areaSize && renderContent(areaSize)}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  area: {flex: 1, overflow: 'hidden', backgroundColor: colors.black},
  photo: {position: 'absolute'},
  crop: {position: 'absolute', borderWidth: 1, borderColor: colors.white},
  handle: {position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE},
}));
