import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStatusBarStyle} from '../helpers/navigation';
import {createUseStyles} from '../helpers/styles';
import {SCREEN_MARGIN} from '../helpers/theme';
import {ContourPattern} from './ContourPattern';

/** The green panel at the top of a screen, drawn behind the status bar. */
export function BrandHeader({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useStatusBarStyle('light');
  return (
    <View style={[styles.header, {paddingTop: insets.top + 12}]}>
      <ContourPattern />
      {children}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  header: {
    gap: 12,
    overflow: 'hidden',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 18,
    borderBottomLeftRadius: 26,
    borderBottomRightRadius: 26,
    backgroundColor: colors.brand,
  },
}));
