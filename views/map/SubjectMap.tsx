import {type ReactElement, useMemo, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GroundMapView} from '../../components/map/GroundMapView';
import {MapButton} from '../../components/map/MapButton';
import {mapColors} from '../../components/map/mapColors';
import {messages as mapViewMessages} from '../../components/map/messages';
import type {MapController} from '../../components/map/useMapCamera';
import {usePosition} from '../../components/map/usePosition';
import {
  getHuntPoints,
  getOverviewBounds,
  getPointBounds,
  includeNearbyPoint,
} from '../../domain/geo/mapPoints';
import type {MapSubject} from '../../domain/geo/mapSubject';
import {useNavigation, useStatusBarStyle} from '../../helpers/navigation';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {groundEditScreen} from '../grounds/screens';
import {GroundCard} from './GroundCard';
import {GuidanceCard} from './GuidanceCard';
import {messages} from './messages';
import {mapDownloadScreen, targetSheet} from './screens';
import {getTargets, type Target, type TargetId} from './targets';
import {useMeasuredHeight} from './useMeasuredHeight';

const CARD_MARGIN = 12;
// The first camera is fitted before the cards are measured.
const ESTIMATED_GROUND_CARD_HEIGHT = 80;
const ESTIMATED_GUIDANCE_HEIGHT = 88;

interface Props {
  subject: MapSubject;
  onChooseGround(): void;
}

/** The selection and the camera last as long as the component's `key`. */
export function SubjectMap({subject, onChooseGround}: Props): ReactElement {
  const {ground, hunt} = subject;
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapController>(null);
  const positionState = usePosition();
  const {position} = positionState;
  const groundCard = useMeasuredHeight(ESTIMATED_GROUND_CARD_HEIGHT);
  const guidanceCard = useMeasuredHeight(ESTIMATED_GUIDANCE_HEIGHT);
  // The map is light in both themes.
  useStatusBarStyle('dark');

  const {points, targets, overviewBounds} = useMemo(() => {
    const huntPoints = getHuntPoints(hunt, ground);
    return {
      points: huntPoints,
      targets: getTargets(ground?.stands ?? [], huntPoints),
      overviewBounds: getOverviewBounds(ground, huntPoints),
    };
  }, [hunt, ground]);
  const findTarget = (targetId: TargetId | null): Target | undefined =>
    targets.find(({id}) => id === targetId);
  const [selectedId, setSelectedId] = useState<TargetId | null>(subject.target);
  const requestedTarget = findTarget(subject.target);
  const target =
    findTarget(selectedId) ?? findTarget('stand') ?? findTarget('meetingPoint');

  function chooseTarget(): void {
    if (targets.length > 0) {
      navigation.open(targetSheet, {
        targets,
        position,
        selectedId: target?.id ?? null,
        onSelect(selected) {
          setSelectedId(selected.id);
          mapRef.current?.fitBounds(
            includeNearbyPoint(getPointBounds(selected), position),
          );
        },
      });
    } else {
      navigation.open(groundEditScreen, {groundId: ground?.id});
    }
  }

  return (
    <GroundMapView
      ref={mapRef}
      ground={ground}
      initialBounds={
        requestedTarget ? getPointBounds(requestedTarget) : overviewBounds
      }
      padding={{
        top: insets.top + CARD_MARGIN + groundCard.height,
        bottom: CARD_MARGIN + guidanceCard.height,
      }}
      {...points}
      position={position}
      selectedStandIndex={typeof target?.id === 'number' ? target.id : null}
      lines={
        position && target
          ? [
              {
                id: 'course',
                points: [position, target],
                color: mapColors.line,
                isDotted: true,
              },
            ]
          : []
      }
      onStandPress={setSelectedId}
      onOwnStandPress={() => setSelectedId('stand')}
      onMeetingPointPress={() => setSelectedId('meetingPoint')}>
      <View style={[styles.overlay, {marginTop: insets.top}]}>
        <View onLayout={groundCard.handleLayout}>
          <GroundCard subject={subject} onPress={onChooseGround} />
        </View>
        <View style={styles.buttons}>
          {ground && (
            <MapButton
              icon="cloud-download"
              label={formatMessage(messages.download)}
              onPress={() =>
                navigation.open(mapDownloadScreen, {groundId: ground.id})
              }
            />
          )}
          {overviewBounds && (
            <MapButton
              icon="fullscreen"
              label={formatMessage(messages.showAll)}
              onPress={() => mapRef.current?.fitBounds(overviewBounds)}
            />
          )}
          {position && (
            <MapButton
              icon="aim"
              label={formatMessage(mapViewMessages.showPosition)}
              onPress={() =>
                mapRef.current?.fitBounds(
                  includeNearbyPoint(getPointBounds(position), target ?? null),
                )
              }
            />
          )}
        </View>
        <View onLayout={guidanceCard.handleLayout}>
          <GuidanceCard
            target={target}
            hasTargets={targets.length > 0}
            boundary={ground?.boundary ?? null}
            positionState={positionState}
            onPress={chooseTarget}
          />
        </View>
      </View>
    </GroundMapView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    gap: CARD_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: CARD_MARGIN,
    pointerEvents: 'box-none',
  },
  // A column at the right edge, which wraps when large text leaves little height.
  buttons: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    justifyContent: 'flex-end',
    gap: 10,
    pointerEvents: 'box-none',
  },
});
