import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS} from '../../helpers/theme';
import {formatInstant} from '../../i18n/dates';

export const DATE_TILE_WIDTH = 54;

const MAX_FONT_SCALE = 1.3;

interface Props {
  instant: number;
  isHighlighted: boolean;
}

export function DateTile({instant, isHighlighted}: Props): ReactElement {
  const styles = useStyles();
  const textProps = {
    color: isHighlighted ? 'onPrimary' : 'primary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      <AppText variant="captionBold" {...textProps}>
        {formatInstant(instant, 'MMM').toUpperCase()}
      </AppText>
      <AppText variant="title" {...textProps}>
        {formatInstant(instant, 'd')}
      </AppText>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  tile: {
    width: DATE_TILE_WIDTH,
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 5,
    borderRadius: FIELD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  highlighted: {backgroundColor: colors.primary},
}));
