import {Fragment, type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {LabeledInput} from '../../../components/forms/TextField';
import {SectionTitle} from '../../../components/SectionTitle';
import {Sheet} from '../../../components/sheets/Sheet';
import {useCloseAndRun} from '../../../components/sheets/useCloseAndRun';
import {useNavigation} from '../../../helpers/navigation';
import {SCREEN_MARGIN} from '../../../helpers/theme';
import {
  getSpeciesName,
  isListedSpecies,
  searchSpecies,
} from '../../../i18n/species';
import {Chip, ChipGroup} from '../Chip';
import {messages} from '../messages';

const MAX_SPECIES_LENGTH = 40;

interface Props {
  /** Omitted for a single choice, which closes the sheet. */
  initialSelection?: string[];
  /** Called on each change, so that closing the sheet loses nothing. */
  onChange(species: string[]): void;
}

export function SpeciesSheet({
  initialSelection,
  onChange,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState(initialSelection ?? []);
  const closeAndRun = useCloseAndRun();
  const isMultiple = initialSelection !== undefined;

  function changeSelection(species: string[]): void {
    if (isMultiple) {
      onChange(species);
      setSelection(species);
      setQuery('');
    } else {
      closeAndRun(() => onChange(species));
    }
  }

  function toggleSpecies(name: string): void {
    changeSelection(
      selection.includes(name)
        ? selection.filter(selected => selected !== name)
        : [...selection, name],
    );
  }

  const typedName = getSpeciesName(query);
  const {bigGame, smallGame} = searchSpecies(query);
  const groups = [
    {
      title: messages.otherSpecies,
      names: selection.filter(name => !isListedSpecies(name)),
    },
    {title: messages.bigGame, names: bigGame},
    {title: messages.smallGame, names: smallGame},
  ].filter(({names}) => names.length > 0);
  const canAddTypedName = typedName !== '' && !selection.includes(typedName);

  function addTypedName(): void {
    if (canAddTypedName) {
      toggleSpecies(typedName);
    }
  }

  function finishSelection(): void {
    // Text that matches listed species is a search, not a name of its own.
    if (isListedSpecies(typedName) || bigGame.length + smallGame.length === 0) {
      addTypedName();
    }
    navigation.close();
  }

  return (
    <Sheet title={formatMessage(messages.species)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <LabeledInput
          label={formatMessage(messages.speciesSearch)}
          value={query}
          maxLength={MAX_SPECIES_LENGTH}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setQuery}
          onSubmitEditing={addTypedName}
        />
        {groups.map(({title, names}) => (
          <Fragment key={title.id}>
            <SectionTitle>{formatMessage(title)}</SectionTitle>
            <ChipGroup>
              {names.map(name => {
                const isSelected = selection.includes(name);
                return (
                  <Chip
                    key={name}
                    label={name}
                    icon={isSelected ? 'check' : 'plus'}
                    isFilled={isSelected}
                    role={isMultiple ? 'checkbox' : 'button'}
                    aria-checked={isMultiple ? isSelected : undefined}
                    onPress={() => toggleSpecies(name)}
                  />
                );
              })}
            </ChipGroup>
          </Fragment>
        ))}
        {canAddTypedName && !isListedSpecies(typedName) && (
          <Button
            variant="secondary"
            icon="plus"
            label={formatMessage(messages.addTypedSpecies, {
              species: typedName,
            })}
            onPress={addTypedName}
          />
        )}
      </ScrollView>
      {isMultiple && (
        <View style={styles.footer}>
          <Button
            label={formatMessage(messages.done)}
            onPress={finishSelection}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12},
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
});
