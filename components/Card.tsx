import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createUseStyles} from '../helpers/styles';
import {CARD_RADIUS} from '../helpers/theme';

interface CardSegmentProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a card, for virtualised lists. */
export function CardSegment({
  index,
  count,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}>
      {children}
    </View>
  );
}

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Each child is a row, with a separator between rows. */
export function Card({style, children}: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {rows.map((row, index) => (
        <CardSegment key={row.key} index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
}));
