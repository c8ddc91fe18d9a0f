import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useIsConnected} from '../../components/map/useIsConnected';
import {Touchable} from '../../components/Touchable';
import type {MapSubject} from '../../domain/geo/mapSubject';
import {useIsCompact} from '../../helpers/useIsCompact';
import {useAppSelector} from '../../store/hooks';
import {
  selectDownloadStatus,
  selectTileAreasStatus,
} from '../../store/tileAreas';
import {DownloadBadge} from './DownloadBadge';
import {formatGroundSummary} from './groundSummary';
import {messages} from './messages';
import {MAX_OVERLAY_FONT_SCALE, useOverlayStyles} from './overlayStyles';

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
  const isConnected = useIsConnected();
  const status = useAppSelector(state =>
    selectTileAreasStatus(state) === 'loading'
      ? null
      : selectDownloadStatus(state, ground?.id ?? ''),
  );
  const badge = ground && status && <DownloadBadge status={status} />;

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
            {ground?.name ?? hunt?.title}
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
            {isCompact && badge}
          </View>
        </View>
        {!isCompact && badge && <View>{badge}</View>}
        <Icon name="down" size={16} />
      </Touchable>
      {!isConnected && status && status !== 'ready' && (
        <View aria-live="polite" style={[overlayStyles.footer, styles.notice]}>
          <AppText
            variant="caption"
            color="warning"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {formatMessage(messages.offlineNotice)}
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
