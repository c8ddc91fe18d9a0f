import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStatusBarStyle} from '../helpers/navigation';
import {createUseStyles, useTheme} from '../helpers/styles';
import {SCREEN_MARGIN} from '../helpers/theme';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';

interface Props {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Background, status bar, safe areas and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useStatusBarStyle(useTheme().colorScheme === 'dark' ? 'light' : 'dark');

  const scrollPadding = {paddingBottom: 24 + (footer ? 0 : insets.bottom)};
  return (
    <KeyboardAvoidingArea style={[styles.screen, {paddingTop: insets.top}]}>
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, scrollPadding]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <View
          style={[styles.footer, {paddingBottom: Math.max(insets.bottom, 12)}]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingArea>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  scrollContent: {flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN},
  fixedContent: {flex: 1},
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
