import {type ReactElement, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../../components/AppText';
import {LabeledInput} from '../../../components/forms/TextField';
import {ListRow} from '../../../components/ListRow';
import {GroundMapView} from '../../../components/map/GroundMapView';
import {formatStandName} from '../../../components/map/standNames';
import {isInsideBoundary} from '../../../domain/geo/measurements';
import type {Stand} from '../../../domain/grounds/ground';
import {sortByName} from '../../../domain/grounds/sortByName';
import {searchStands} from '../../../domain/grounds/stands';
import type {GeometryEditorProps} from '../GeometryCard';
import {MapAndList} from '../MapAndList';
import {standMessages} from '../messages';

const MIN_SEARCHABLE_COUNT = 9;

interface Props extends Pick<GeometryEditorProps, 'ground'> {
  onStandPress(stand: Stand): void;
}

export function StandBrowser({ground, onStandPress}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {boundary, stands} = ground;
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => sortByName(searchStands(stands, query)),
    [stands, query],
  );
  const isSearchable = stands.length >= MIN_SEARCHABLE_COUNT || query !== '';

  return (
    <MapAndList
      // While searching, the keyboard leaves room for the results only.
      map={
        query === '' && (
          <GroundMapView
            ground={ground}
            onStandPress={index => onStandPress(stands[index])}
          />
        )
      }
      items={matches}
      ListHeaderComponent={
        isSearchable ? (
          <LabeledInput
            label={formatMessage(standMessages.search)}
            value={query}
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={setQuery}
          />
        ) : null
      }
      ListEmptyComponent={
        <AppText color="textSecondary">
          {formatMessage(standMessages.noMatch)}
        </AppText>
      }
      renderRow={stand => (
        <ListRow
          title={formatStandName(stand.name)}
          subtitle={
            boundary && !isInsideBoundary(stand, boundary)
              ? formatMessage(standMessages.outsideBoundary)
              : null
          }
          onPress={() => onStandPress(stand)}
        />
      )}
    />
  );
}
