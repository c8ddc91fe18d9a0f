import {type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {SelectionMark} from '../../components/SelectionMark';
import {Sheet} from '../../components/sheets/Sheet';
import {useCloseAndRun} from '../../components/sheets/useCloseAndRun';
import type {LatLng} from '../../domain/geo/coordinates';
import {formatCourse} from './formatDistance';
import {messages} from './messages';
import type {Target, TargetId} from './targets';

interface Props {
  targets: Target[];
  selectedId: TargetId | null;
  position: LatLng | null;
  onSelect(target: Target): void;
}

/** Virtualised, because a ground has up to 2,000 stands. */
export function TargetSheet({
  targets,
  selectedId,
  position,
  onSelect,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const closeAndRun = useCloseAndRun();

  return (
    <Sheet title={formatMessage(messages.targetsTitle)}>
      <FlatList
        data={targets}
        initialNumToRender={14}
        keyExtractor={({id}) => String(id)}
        renderItem={({item}) => (
          <ListRow
            title={item.label}
            subtitle={position && formatCourse(position, item)}
            role="radio"
            aria-checked={item.id === selectedId}
            trailing={<SelectionMark isSelected={item.id === selectedId} />}
            onPress={() => closeAndRun(() => onSelect(item))}
          />
        )}
      />
    </Sheet>
  );
}
