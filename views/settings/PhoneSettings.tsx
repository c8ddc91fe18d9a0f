import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {menuSheet} from '../../components/screens';
import {SwitchRow} from '../../components/SwitchRow';
import {useNavigation} from '../../helpers/navigation';
import {useAction} from '../../helpers/useAction';
import {useDialogs} from '../../helpers/useDialogs';
import {formatByteSize} from '../../i18n/text';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {changeAppLock} from '../../store/lock';
import {
  selectSettings,
  setReminderHour,
  setTheme,
  type ThemePreference,
} from '../../store/settings';
import {selectDownloadedBytes} from '../../store/tileAreas';
import {tileAreasScreen} from '../map/screens';
import {messages} from './messages';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];
const FIRST_LISTED_HOUR = 6;
/** Starts in the morning, so that the likely hours need no scrolling. */
const HOURS = Array.from(
  {length: 24},
  (_, index) => (FIRST_LISTED_HOUR + index) % 24,
);

export function PhoneSettings(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const settings = useAppSelector(selectSettings);
  const downloadedBytes = useAppSelector(selectDownloadedBytes);

  const appLockChange = useAction(async (isEnabled: boolean) => {
    const outcome = await dispatch(changeAppLock(isEnabled));
    if (outcome === 'noPasscode' || outcome === 'unsupported') {
      await dialogs.alert({
        title: formatMessage(messages.appLockFailed),
        message: formatMessage(messages[outcome]),
      });
    }
  }, formatMessage(messages.appLockFailed));

  const chooseReminderHour = (): Promise<void> =>
    navigation.open(menuSheet, {
      title: formatMessage(messages.reminderHour),
      items: HOURS.map(hour => ({
        label: formatMessage(messages.hour, {hour}),
        isSelected: hour === settings.reminderHour,
        onPress: () => dispatch(setReminderHour(hour)),
      })),
    });

  const chooseTheme = (): Promise<void> =>
    navigation.open(menuSheet, {
      title: formatMessage(messages.theme),
      items: THEMES.map(theme => ({
        label: formatMessage(messages.themeName, {theme}),
        isSelected: theme === settings.theme,
        onPress: () => dispatch(setTheme(theme)),
      })),
    });

  return (
    <Card>
      <SwitchRow
        icon="lock"
        title={formatMessage(messages.appLock)}
        isOn={settings.isAppLockEnabled}
        onChange={appLockChange.run}
      />
      <ListRow
        icon="bell"
        title={formatMessage(messages.reminderHour)}
        value={formatMessage(messages.hour, {hour: settings.reminderHour})}
        onPress={chooseReminderHour}
      />
      <ListRow
        icon="bulb"
        title={formatMessage(messages.theme)}
        value={formatMessage(messages.themeName, {theme: settings.theme})}
        onPress={chooseTheme}
      />
      <ListRow
        icon="cloud-download"
        title={formatMessage(messages.downloadedMaps)}
        value={
          downloadedBytes > 0 ? formatByteSize(downloadedBytes) : undefined
        }
        onPress={() => navigation.open(tileAreasScreen)}
      />
    </Card>
  );
}
