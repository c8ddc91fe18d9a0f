import {type ReactElement, useRef} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {SelectionMark} from '../../components/SelectionMark';
import {Sheet} from '../../components/sheets/Sheet';
import type {LatLng} from '../../domain/geo/coordinates';
import {useNavigation} from '../../helpers/navigation';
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
  const navigation = useNavigation();
  const hasSelectedRef = useRef(false);

  function selectTarget(target: Target): void {
    if (!hasSelectedRef.current) {
      hasSelectedRef.current = true;
      onSelect(target);
      navigation.close();
    }
  }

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
            onPress={() => selectTarget(item)}
          />
        )}
      />
    </Sheet>
  );
}
