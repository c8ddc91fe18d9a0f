import {Appearance} from 'react-native';
import {resolveTheme} from '../../helpers/theme';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../services/subscription';
import {selectThemePreference} from '../../store/settings';
import {type AppThunk, watchState} from '../../store/thunk';

/** Keeps the native tab bar and backgrounds in the current theme. */
export function startNavigationColors(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {navigation}) => {
    const applyColors = (): void => {
      const {colors} = resolveTheme(
        selectThemePreference(getState()),
        Appearance.getColorScheme(),
      );
      navigation.setColors({
        background: colors.background,
        tabBar: colors.surface,
        tabBarBorder: colors.border,
        tab: colors.textSecondary,
        selectedTab: colors.primary,
      });
    };
    applyColors();
    const appearanceSubscription = Appearance.addChangeListener(applyColors);
    return combineSubscriptions([
      dispatch(watchState(selectThemePreference, applyColors)),
      () => appearanceSubscription.remove(),
    ]);
  };
}
