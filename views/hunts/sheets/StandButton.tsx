import type {ReactElement} from 'react';
import {AppText} from '../../../components/AppText';
import {formatStandName} from '../../../components/map/standNames';
import {Touchable} from '../../../components/Touchable';
import {getStandNumber} from '../../../domain/geo/huntStand';
import {createUseStyles} from '../../../helpers/styles';
import {FIELD_RADIUS} from '../../../helpers/theme';

interface Props {
  name: string;
  isSelected: boolean;
  onPress(): void;
}

export function StandButton({name, isSelected, onPress}: Props): ReactElement {
  const styles = useStyles();
  const number = getStandNumber(name);
  return (
    <Touchable
      role="radio"
      aria-label={formatStandName(name)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}>
      <AppText
        variant={number ? 'title' : 'bodyStrong'}
        color={isSelected ? 'onAccent' : 'primary'}
        isCentered>
        {number ?? name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  button: {
    flexGrow: 1,
    minHeight: 54,
    justifyContent: 'center',
    padding: 4,
    borderRadius: FIELD_RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.primaryContainer,
  },
  selected: {borderColor: colors.text, backgroundColor: colors.accent},
}));
