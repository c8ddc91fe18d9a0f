import {type ReactElement, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../../components/AppText';
import {LabeledInput} from '../../../components/forms/TextField';
import {ListRow} from '../../../components/ListRow';
import {GroundMapView} from '../../../components/map/GroundMapView';
import {formatStandName} from '../../../components/map/standNames';
import {SectionTitle} from '../../../components/SectionTitle';
import {isInsideBoundary} from '../../../domain/geo/measurements';
import type {Stand} from '../../../domain/grounds/ground';
import {searchStands} from '../../../domain/grounds/stands';
import type {GeometryEditorProps} from '../GeometryCard';
import {MapAndList} from '../MapAndList';
import {messages, standMessages} from '../messages';

const MIN_SEARCHABLE_COUNT = 9;

interface Props extends Pick<GeometryEditorProps, 'ground'> {
  onStandPress(stand: Stand): void;
}

export function StandBrowser({ground, onStandPress}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {boundary, stands} = ground;
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchStands(stands, query), [stands, query]);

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
        <>
          {(stands.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <LabeledInput
              label={formatMessage(standMessages.search)}
              value={query}
              autoCorrect={false}
              returnKeyType="search"
              onChangeText={setQuery}
            />
          )}
          <SectionTitle>
            {formatMessage(messages.standCount, {count: matches.length})}
          </SectionTitle>
        </>
      }
      ListEmptyComponent={
        <AppText color="textSecondary">
          {formatMessage(standMessages.noMatch)}
        </AppText>
      }
      renderRow={stand => (
        <ListRow
          icon="environment"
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
