import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStatusBarStyle} from '../helpers/navigation';
import {createUseStyles} from '../helpers/styles';
import {ContourPattern} from './ContourPattern';

interface Props {
  /** Stays at the bottom while the content scrolls. */
  actions: ReactNode;
  children: ReactNode;
}

/** A whole screen on the brand background. */
export function BrandScreen({actions, children}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useStatusBarStyle('light');
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 16)},
      ]}>
      <ContourPattern />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.brand},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 24,
    paddingVertical: 16,
  },
  actions: {gap: 12, paddingHorizontal: 24, paddingTop: 8},
}));
