import type {ReactElement, ReactNode} from 'react';
import {RawIntlProvider} from 'react-intl';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {intl} from '../i18n/intl';
import {ServicesContext} from '../services/context';
import type {Services} from '../services/services';
import {useAppSelector} from '../store/hooks';
import {selectThemePreference} from '../store/settings';
import type {AppStore} from '../store/store';
import {ThemeContext} from './styles';
import {resolveTheme} from './theme';

interface Props {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const theme = resolveTheme(
    useAppSelector(selectThemePreference),
    useColorScheme(),
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Each native screen is a React root of its own, so each gets these providers. */
export function AppProviders({services, store, children}: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <RawIntlProvider value={intl}>
          <ThemeProvider>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                {children}
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </RawIntlProvider>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
