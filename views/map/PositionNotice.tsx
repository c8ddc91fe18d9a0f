import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {
  describePositionStatus,
  type PositionState,
} from '../../components/map/usePosition';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../helpers/styles';
import {MIN_TOUCH_SIZE} from '../../helpers/theme';
import {useServices} from '../../services/context';
import {MAX_OVERLAY_FONT_SCALE} from './overlayStyles';

interface Props {
  status: Exclude<PositionState['status'], 'found'>;
}

/** Why there is no position. A denied permission opens the system settings. */
export function PositionNotice({status}: Props): ReactElement {
  const {colors} = useTheme();
  const {system} = useServices();
  const {title, message} = describePositionStatus(status);
  const content = (
    <>
      {status === 'searching' ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="exclamation-circle-filled" size={20} color="warning" />
      )}
      <View style={styles.text}>
        <AppText
          variant="detailStrong"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
          {message}
        </AppText>
      </View>
    </>
  );
  return status === 'permissionDenied' ? (
    <Touchable onPress={() => system.openSettings()} style={styles.row}>
      {content}
      <Icon name="right" size={16} color="textSecondary" />
    </Touchable>
  ) : (
    <View accessible aria-live="polite" style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: {flex: 1},
});
