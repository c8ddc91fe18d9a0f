import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MAP_SHADOW} from '../../components/map/mapColors';
import {createUseStyles} from '../../helpers/styles';
import {FIELD_RADIUS} from '../../helpers/theme';

/** An instruction at the top of a map. */
export function MapHint({text}: {text: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <AppText variant="detail" isCentered maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  hint: {
    alignSelf: 'center',
    margin: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: FIELD_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: MAP_SHADOW,
    pointerEvents: 'none',
  },
}));
