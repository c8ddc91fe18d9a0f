import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {Card} from '../../components/Card';
import {useFormField} from '../../components/forms/useFormField';
import {SectionTitle} from '../../components/SectionTitle';
import {useNavigation} from '../../helpers/navigation';
import {Chip, ChipGroup} from '../hunts/Chip';
import {speciesSheet} from '../hunts/screens';
import {addTake, type TakeValues} from './dayReportForm';
import {messages} from './messages';
import {TakeRow} from './TakeRow';

interface Props {
  /** The hunt's species, each of which is added with one tap. */
  suggestedSpecies: string[];
}

export function TakesField({suggestedSpecies}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {value: takes, setValue} = useFormField<TakeValues[]>('takes');

  function chooseSpecies(): void {
    Keyboard.dismiss();
    navigation.open(speciesSheet, {
      onChange: ([species]) => setValue(addTake(takes, species)),
    });
  }

  return (
    <>
      <SectionTitle>{formatMessage(messages.takes)}</SectionTitle>
      <ChipGroup>
        {suggestedSpecies.map(species => (
          <Chip
            key={species}
            icon="plus"
            label={species}
            aria-label={formatMessage(messages.addTake, {
              species: species.toLowerCase(),
            })}
            onPress={() => setValue(addTake(takes, species))}
          />
        ))}
        <Chip
          icon={suggestedSpecies.length > 0 ? 'search' : 'plus'}
          label={formatMessage(
            suggestedSpecies.length > 0
              ? messages.otherSpecies
              : messages.chooseSpecies,
          )}
          onPress={chooseSpecies}
        />
      </ChipGroup>
      {takes.length > 0 && (
        <Card>
          {takes.map((take, index) => (
            <TakeRow
              key={index}
              name={`takes.${index}`}
              onRemove={() => setValue(takes.filter(other => other !== take))}
            />
          ))}
        </Card>
      )}
    </>
  );
}
