import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createUseStyles} from '../helpers/styles';
import {Icon} from './Icon';

/** The mark of a radio or checkbox row. The row carries the role and state. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={14} color="onPrimary" />}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
