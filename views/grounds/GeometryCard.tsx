import {type ReactElement, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {getBoundingBox} from '../../domain/geo/measurements';
import type {GroundGeometry} from '../../domain/grounds/ground';
import {useNavigation} from '../../helpers/navigation';
import {describeBoundary} from './groundText';
import {MapThumbnail} from './MapThumbnail';
import {messages} from './messages';
import {
  boundaryEditScreen,
  groundImportScreen,
  standListScreen,
} from './screens';

/** The props of each screen that edits the geometry of an unsaved ground. */
export interface GeometryEditorProps {
  ground: GroundGeometry & {id: string};
  onChange(changes: Partial<GroundGeometry>): void;
}

export function GeometryCard(props: GeometryEditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {id, boundary, stands} = props.ground;
  const thumbnail = useMemo(() => {
    // At this size, the stands would hide the boundary.
    const shownStands = boundary ? [] : stands;
    return {
      ground: {id, boundary, stands: shownStands},
      bounds: getBoundingBox(boundary, shownStands),
    };
  }, [id, boundary, stands]);
  const boundaryText = useMemo(() => describeBoundary(boundary), [boundary]);
  return (
    <Card>
      {thumbnail.bounds && <MapThumbnail {...thumbnail} />}
      <ListRow
        icon="gateway"
        title={formatMessage(messages.boundary)}
        subtitle={boundaryText}
        onPress={() => navigation.open(boundaryEditScreen, props)}
      />
      <ListRow
        icon="environment"
        title={formatMessage(messages.stands)}
        subtitle={formatMessage(messages.standCount, {count: stands.length})}
        onPress={() => navigation.open(standListScreen, props)}
      />
      <ListRow
        icon="import"
        title={formatMessage(messages.importFile)}
        subtitle={formatMessage(messages.importFormats)}
        onPress={() => navigation.open(groundImportScreen, props)}
      />
    </Card>
  );
}
