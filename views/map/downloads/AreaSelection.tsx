import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Header} from '../../../components/Header';
import {GroundMapView} from '../../../components/map/GroundMapView';
import {mapColors} from '../../../components/map/mapColors';
import {Screen} from '../../../components/Screen';
import type {BoundingBox} from '../../../domain/geo/coordinates';
import {
  CORNERS,
  getCornerPosition,
  moveCorner,
} from '../../../domain/geo/downloadPlan';
import type {Ground} from '../../../domain/grounds/ground';
import {useNavigation} from '../../../helpers/navigation';
import {formatByteSize} from '../../../i18n/text';
import type {MapMarker} from '../../../services/map';
import {useAppSelector} from '../../../store/hooks';
import {selectReadyArea, selectUnfinishedArea} from '../../../store/tileAreas';
import {MapHint} from '../MapHint';
import {MapPanel} from '../MapPanel';
import {downloadMessages as messages} from '../messages';
import {DownloadOffer} from './DownloadOffer';
import {UnfinishedArea} from './UnfinishedArea';

const HINT_PADDING = {top: 60, bottom: 0};

interface Props {
  ground: Ground;
  presetBounds: BoundingBox;
}

/** The rectangle on the map, above the estimate, the progress or the result. */
export function AreaSelection({ground, presetBounds}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const readyArea = useAppSelector(state => selectReadyArea(state, ground.id));
  const unfinishedArea = useAppSelector(state =>
    selectUnfinishedArea(state, ground.id),
  );
  const [initialReadyId] = useState(readyArea?.id);
  const [bounds, setBounds] = useState(presetBounds);
  // Separate from `bounds`, because moving a marker would interrupt its drag.
  const [draggedBounds, setDraggedBounds] = useState<BoundingBox | null>(null);

  const completedArea =
    readyArea?.id === initialReadyId ? undefined : readyArea;
  const area = unfinishedArea ?? completedArea;
  const shownBounds = area?.bbox ?? draggedBounds ?? bounds;
  const handles = CORNERS.map(
    (corner): MapMarker => ({
      // A corner that crosses another changes name, and must not keep its dragged view.
      id: `${corner}:${bounds.join()}`,
      kind: 'selectedHandle',
      position: getCornerPosition(bounds, corner),
      label: formatMessage(messages[`${corner}Corner`]),
      onDrag: position =>
        setDraggedBounds(moveCorner(bounds, corner, position)),
      onDragEnd(position) {
        setBounds(moveCorner(bounds, corner, position));
        setDraggedBounds(null);
      },
    }),
  );

  function renderPanel(): ReactElement {
    if (unfinishedArea) {
      return (
        <MapPanel>
          <UnfinishedArea area={unfinishedArea} />
        </MapPanel>
      );
    }
    if (!completedArea) {
      return <DownloadOffer groundId={ground.id} bounds={shownBounds} />;
    }
    return (
      <MapPanel
        action={
          <Button
            label={formatMessage(messages.done)}
            onPress={navigation.close}
          />
        }>
        <Banner
          tone="success"
          title={formatMessage(messages.completedTitle)}
          message={formatMessage(messages.completedMessage, {
            size: formatByteSize(completedArea.sizeBytes),
          })}
        />
      </MapPanel>
    );
  }

  return (
    <Screen
      header={<Header variant="close" title={formatMessage(messages.title)} />}
      footer={renderPanel()}
      isScrollable={false}>
      <GroundMapView
        ground={ground}
        initialBounds={shownBounds}
        padding={HINT_PADDING}
        polygons={[
          {
            id: 'area',
            outerRing: CORNERS.map(corner =>
              getCornerPosition(shownBounds, corner),
            ),
            holes: [],
            strokeColor: mapColors.stand,
            fillColor: mapColors.selectionFill,
          },
        ]}
        markers={area ? [] : handles}>
        <MapHint text={area ? ground.name : formatMessage(messages.dragHint)} />
      </GroundMapView>
    </Screen>
  );
}
