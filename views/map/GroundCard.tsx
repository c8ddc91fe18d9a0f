import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useIsConnected} from '../../components/map/useIsConnected';
import {Touchable} from '../../components/Touchable';
import {useHasLargeText} from '../../helpers/useHasLargeText';
import type {MapSubject} from '../../domain/geo/mapSubject';
import {useIsCompact} from '../../helpers/useIsCompact';
import {DownloadBadge} from './DownloadBadge';
import {formatGroundSummary} from './groundSummary';
import {messages} from './messages';
import {MAX_OVERLAY_FONT_SCALE, useOverlayStyles} from './overlayStyles';
import {useMapStatus} from './useMapStatus';

/** A longer name needs the full width of the card. */
const MAX_SHORT_NAME_LENGTH = 18;

interface Props {
  subject: MapSubject;
  onPress(): void;
}

/** The card at the top of the map, which opens the ground picker. */
export const GroundCard = memo(function GroundCardView({
  subject: {ground, hunt},
  onPress,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const overlayStyles = useOverlayStyles();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isConnected = useIsConnected();
  const status = useMapStatus(ground?.id);
  const name = ground?.name ?? hunt?.title ?? '';
  const isBadgeBelow = isCompact || name.length > MAX_SHORT_NAME_LENGTH;
  const lacksTiles =
    !ground || (status !== null && !['ready', 'partial'].includes(status));
  const badge = status && <DownloadBadge status={status} />;

  return (
    <View style={overlayStyles.card}>
      <Touchable
        accessibilityHint={formatMessage(messages.changeGround)}
        onPress={onPress}
        style={[overlayStyles.row, styles.row]}>
        <View style={overlayStyles.text}>
          <AppText
            variant="bodyStrong"
            numberOfLines={isCompact ? 1 : 2}
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {name}
          </AppText>
          <View style={styles.details}>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
              {ground
                ? formatGroundSummary(ground)
                : formatMessage(messages.huntWithoutGround)}
            </AppText>
            {isBadgeBelow && badge}
          </View>
        </View>
        {!isBadgeBelow && badge && <View>{badge}</View>}
        <Icon name="down" size={16} />
      </Touchable>
      {!isConnected && lacksTiles && (
        <View aria-live="polite" style={[overlayStyles.footer, styles.notice]}>
          <AppText
            variant="caption"
            color="warning"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {formatMessage(
              hasLargeText
                ? messages.shortOfflineNotice
                : messages.offlineNotice,
            )}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {gap: 8},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  notice: {paddingVertical: 8},
});
