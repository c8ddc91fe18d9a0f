import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {GroundMapView} from '../../components/map/GroundMapView';
import {PositionButton} from '../../components/map/PositionButton';
import {useHasTerrain} from '../../components/map/useHasTerrain';
import type {MapController} from '../../components/map/useMapCamera';
import {usePosition} from '../../components/map/usePosition';
import {Screen} from '../../components/Screen';
import {useCloseAndRun} from '../../components/sheets/useCloseAndRun';
import type {LatLng} from '../../domain/geo/coordinates';
import {getPointBounds} from '../../domain/geo/mapPoints';
import type {Ground} from '../../domain/grounds/ground';
import {lightTheme} from '../../helpers/theme';
import {selectGround} from '../../store/grounds';
import {useAppSelector} from '../../store/hooks';
import {formatDistance} from './formatDistance';
import {MapHint} from './MapHint';
import {MapPanel} from './MapPanel';
import {messages} from './messages';
import {PositionNotice} from './PositionNotice';

// A closer view than this means that the user has already aimed the map.
const MIN_USER_ZOOM = 7;
const PIN_WIDTH = 40;
const PIN_HEIGHT = 52;

interface Props {
  title: string;
  groundId: string | null;
  /** An unsaved draft, drawn in place of the stored ground. */
  ground?: Pick<Ground, 'boundary' | 'stands'>;
  initialPosition: LatLng | null;
  /** Called after the screen has closed. */
  onPick(position: LatLng): void;
}

/** Its tip is at the centre of the map. */
function CenterPin(): ReactElement {
  const {accent, onAccent, white} = lightTheme.colors;
  return (
    <View aria-hidden style={styles.pin}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Path
          d="M20 50C15 40 3 31 3 19a17 17 0 0 1 34 0c0 12-12 21-17 31z"
          fill={accent}
          stroke={white}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={20} cy={19} r={6} fill={onAccent} />
      </Svg>
    </View>
  );
}

export function PinPicker({
  title,
  groundId,
  ground: draft,
  initialPosition,
  onPick,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const closeAndRun = useCloseAndRun();
  const mapRef = useRef<MapController>(null);
  const [center, setCenter] = useState(initialPosition);
  const {status, position} = usePosition();
  const storedGround = useAppSelector(state => selectGround(state, groundId));
  const hasTerrain = useHasTerrain(groundId);

  const ground = draft ? {...draft, id: groundId ?? undefined} : storedGround;

  // With nothing else to show, the first fix replaces the view of all Spain.
  const awaitsFixRef = useRef(
    !initialPosition && !ground?.boundary && !ground?.stands.length,
  );
  useEffect(() => {
    if (position && awaitsFixRef.current) {
      awaitsFixRef.current = false;
      mapRef.current?.centerOn(position);
    }
  }, [position]);

  function pickPosition({lat, lng}: LatLng): void {
    closeAndRun(() => onPick({lat, lng}));
  }

  const footer = (
    <MapPanel
      action={
        <Button
          label={formatMessage(messages.usePin)}
          isDisabled={!center}
          onPress={() => center && pickPosition(center)}
        />
      }>
      {status === 'found' ? (
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatMessage(messages.markHereHint, {
            distance: formatDistance(position.accuracyMeters),
          })}
        </AppText>
      ) : (
        <PositionNotice status={status} />
      )}
      <Button
        variant="secondary"
        icon="aim"
        label={formatMessage(messages.markHere)}
        isDisabled={!position}
        onPress={() => position && pickPosition(position)}
      />
    </MapPanel>
  );

  return (
    <Screen
      header={<Header variant="close" title={title} />}
      footer={footer}
      isScrollable={false}>
      <GroundMapView
        ref={mapRef}
        ground={ground}
        initialBounds={initialPosition && getPointBounds(initialPosition)}
        position={position}
        onPress={point => mapRef.current?.centerOn(point)}
        onViewportChange={viewport => {
          awaitsFixRef.current &&= viewport.zoom < MIN_USER_ZOOM;
          setCenter(viewport.center);
        }}>
        <MapHint
          text={formatMessage(
            hasTerrain ? messages.pinHint : messages.pinOfflineHint,
          )}
        />
        <CenterPin />
        {position && (
          <PositionButton onPress={() => mapRef.current?.centerOn(position)} />
        )}
      </GroundMapView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -PIN_HEIGHT,
    marginLeft: -PIN_WIDTH / 2,
    pointerEvents: 'none',
  },
});
