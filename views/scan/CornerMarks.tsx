import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type Corner, getEdges} from '../../domain/photos/crop';
import type {Rectangle} from '../../domain/photos/photo';
import {createUseStyles} from '../../helpers/styles';

const MARK_SIZE = 34;
const MARK_THICKNESS = 4;

export const CORNERS: Corner[] = [
  {horizontal: 'left', vertical: 'top'},
  {horizontal: 'right', vertical: 'top'},
  {horizontal: 'left', vertical: 'bottom'},
  {horizontal: 'right', vertical: 'bottom'},
];

/** The four orange brackets just outside `rectangle`. */
export function CornerMarks({rectangle}: {rectangle: Rectangle}): ReactElement {
  const styles = useStyles();
  const edges = getEdges(rectangle);
  const farInset = MARK_SIZE - MARK_THICKNESS;
  return (
    <>
      {CORNERS.map(({horizontal, vertical}, index) => {
        const isLeft = horizontal === 'left';
        const isTop = vertical === 'top';
        const placement = {
          left: edges[horizontal] - (isLeft ? MARK_THICKNESS : farInset),
          top: edges[vertical] - (isTop ? MARK_THICKNESS : farInset),
          transform: [{scaleX: isLeft ? 1 : -1}, {scaleY: isTop ? 1 : -1}],
        };
        return <View key={index} style={[styles.mark, placement]} />;
      })}
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderTopWidth: MARK_THICKNESS,
    borderLeftWidth: MARK_THICKNESS,
    borderTopLeftRadius: 14,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
