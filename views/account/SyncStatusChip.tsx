import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createUseStyles} from '../../helpers/styles';
import {MIN_TOUCH_SIZE} from '../../helpers/theme';
import {selectSyncState} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import {describeSyncState} from './describeSyncState';
import {statusMessages} from './messages';
import {useOpenAccount} from './useOpenAccount';

export function SyncStatusChip(): ReactElement | null {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const syncState = useAppSelector(selectSyncState);
  const openAccount = useOpenAccount();
  if (syncState.accountStep === 'loading') {
    return null;
  }
  const {icon, label} = describeSyncState(syncState);
  return (
    <Touchable onPress={openAccount} style={styles.target}>
      <View style={styles.chip}>
        <Icon name={icon} size={16} color="onBrand" />
        <AppText
          variant="captionBold"
          color="onBrand"
          maxFontSizeMultiplier={1.2}
          style={styles.label}>
          {syncState.status === 'upToDate'
            ? formatMessage(statusMessages.upToDateChip)
            : label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  target: {flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 14,
    backgroundColor: colors.onBrandContainer,
  },
  label: {flexShrink: 1},
}));
