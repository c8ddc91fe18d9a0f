import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Touchable} from '../../../components/Touchable';
import {useHasLargeText} from '../../../helpers/useHasLargeText';
import {getHuntStandPosition} from '../../../domain/geo/huntStand';
import type {Ground} from '../../../domain/grounds/ground';
import type {Hunt} from '../../../domain/hunts/hunt';
import type {OwnStand} from '../../../domain/hunts/ownStand';
import {useNavigation} from '../../../helpers/navigation';
import {useAction} from '../../../helpers/useAction';
import {getRegionName} from '../../../i18n/regions';
import {useAppDispatch} from '../../../store/hooks';
import {saveOwnStand} from '../../../store/hunts';
import {DownloadBadge} from '../../map/DownloadBadge';
import {HuntMapPreview} from '../../map/HuntMapPreview';
import {mapDownloadScreen} from '../../map/screens';
import {useMapStatus} from '../../map/useMapStatus';
import {useShowHuntOnMap} from '../../map/useShowHuntOnMap';
import {formatOwnStand} from '../formatHunt';
import {messages} from '../messages';
import {huntEditScreen, standSheet} from '../screens';
import {useGround} from '../useGround';

interface Props {
  hunt: Hunt;
  isUpcoming: boolean;
}

function GroundRow({
  hunt,
  isUpcoming,
  ground,
}: Props & {ground: Ground}): ReactElement {
  const navigation = useNavigation();
  const showHuntOnMap = useShowHuntOnMap();
  const status = useMapStatus(ground.id);
  const needsDownload = isUpcoming && status !== 'ready';

  return (
    <ListRow
      icon="compass"
      title={ground.name}
      subtitle={ground.region && getRegionName(ground.region)}
      onPress={() =>
        needsDownload
          ? navigation.open(mapDownloadScreen, {groundId: ground.id})
          : showHuntOnMap(hunt, 'stand')
      }>
      {isUpcoming && status && (
        <View style={styles.badge}>
          <DownloadBadge status={status} />
        </View>
      )}
    </ListRow>
  );
}

/** The map preview, the hunter's stand and the ground. */
export function StandCard({hunt, isUpcoming}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showHuntOnMap = useShowHuntOnMap();
  const {ground, isDeleted} = useGround(hunt.groundId);
  const saveStand = useAction(
    (stand: OwnStand) => dispatch(saveOwnStand(hunt.id, stand)),
    formatMessage(messages.saveStandFailed),
  );
  const hasLargeText = useHasLargeText();
  const standName = formatOwnStand(hunt);
  const ownStandLabel = formatMessage(messages.ownStand);
  const missingStandText = formatMessage(
    isUpcoming ? messages.standNotDrawn : messages.standNotSet,
  );

  return (
    <Card>
      {getHuntStandPosition(hunt, ground) && (
        <Touchable
          aria-label={formatMessage(messages.showStandOnMap)}
          onPress={() => showHuntOnMap(hunt, 'stand')}>
          <HuntMapPreview hunt={hunt} />
        </Touchable>
      )}
      <ListRow
        icon="aim"
        title={standName ?? ownStandLabel}
        subtitle={standName ? ownStandLabel : missingStandText}
        trailing={
          hasLargeText ? undefined : (
            <AppText variant="detailStrong" color="primary">
              {formatMessage(standName ? messages.change : messages.choose)}
            </AppText>
          )
        }
        onPress={() =>
          navigation.open(standSheet, {
            groundId: hunt.groundId,
            value: hunt,
            onChange: saveStand.run,
          })
        }
      />
      {ground && (
        <GroundRow hunt={hunt} isUpcoming={isUpcoming} ground={ground} />
      )}
      {isDeleted && (
        <ListRow
          icon="compass"
          title={formatMessage(messages.deletedGround)}
          subtitle={formatMessage(messages.chooseAnotherGround)}
          onPress={() => navigation.open(huntEditScreen, {huntId: hunt.id})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({badge: {flexDirection: 'row', marginTop: 4}});
