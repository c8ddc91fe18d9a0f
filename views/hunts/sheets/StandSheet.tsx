import {type ReactElement, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {LabeledInput} from '../../../components/forms/TextField';
import {Sheet} from '../../../components/sheets/Sheet';
import {
  getHuntStandPosition,
  getStandNumber,
} from '../../../domain/geo/huntStand';
import type {Stand} from '../../../domain/grounds/ground';
import {
  chooseGroundStand,
  hasOwnStand,
  isAtPosition,
  NO_STAND,
  type OwnStand,
  setStandLabel,
  setStandPin,
} from '../../../domain/hunts/ownStand';
import {normalizeName} from '../../../domain/normalizeName';
import {useNavigation} from '../../../helpers/navigation';
import {SCREEN_MARGIN} from '../../../helpers/theme';
import {useIsCompact} from '../../../helpers/useIsCompact';
import {pinPickerScreen} from '../../map/screens';
import {messages} from '../messages';
import {useGround} from '../useGround';
import {StandButton} from './StandButton';

const MAX_LABEL_LENGTH = 40;

function getColumnCount(stands: Stand[], isCompact: boolean): number {
  if (stands.every(({name}) => getStandNumber(name) !== null)) {
    return isCompact ? 4 : 5;
  }
  return isCompact ? 1 : 2;
}

interface Props {
  groundId: string | null;
  value: OwnStand;
  onChange(stand: OwnStand): void;
}

/** Offers the ground's stands, a typed label and a pin. */
export function StandSheet({groundId, value, onChange}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {ground} = useGround(groundId);
  const stands = ground?.stands ?? [];
  const columnCount = getColumnCount(stands, useIsCompact());
  const [label, setLabel] = useState('');
  const hasChosenRef = useRef(false);
  const query = normalizeName(label);
  const position = getHuntStandPosition(value, ground);

  async function closeBefore(action: () => void): Promise<void> {
    if (!hasChosenRef.current) {
      hasChosenRef.current = true;
      await navigation.close();
      action();
    }
  }

  function chooseStand(stand: OwnStand): void {
    closeBefore(() => onChange(stand));
  }

  function saveLabel(): void {
    if (query !== '') {
      chooseStand(setStandLabel(value, label, ground));
    }
  }

  function pickPin(): void {
    const labelled = query === '' ? value : setStandLabel(value, label, ground);
    closeBefore(() =>
      navigation.open(pinPickerScreen, {
        title: formatMessage(messages.ownStand),
        groundId: ground?.id ?? null,
        initialPosition: getHuntStandPosition(labelled, ground),
        onPick: pin => onChange(setStandPin(labelled, pin)),
      }),
    );
  }

  const header = (
    <View style={styles.section}>
      <LabeledInput
        label={formatMessage(messages.standLabel)}
        value={label}
        placeholder={value.standLabel ?? undefined}
        maxLength={MAX_LABEL_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setLabel}
        onSubmitEditing={saveLabel}
      />
      {query !== '' && (
        <Button
          label={formatMessage(messages.saveLabel, {label: label.trim()})}
          onPress={saveLabel}
        />
      )}
    </View>
  );
  const footer = (
    <View style={styles.section}>
      <Button
        variant="secondary"
        icon="environment"
        label={formatMessage(messages.markOnMap)}
        onPress={pickPin}
      />
      {hasOwnStand(value) && (
        <Button
          variant="text"
          label={formatMessage(messages.removeStand)}
          onPress={() => chooseStand(NO_STAND)}
        />
      )}
    </View>
  );
  const cellWidth = {width: `${100 / columnCount}%`} as const;
  return (
    <Sheet title={formatMessage(messages.ownStand)}>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={stands.filter(({name}) => normalizeName(name).includes(query))}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
        renderItem={({item}) => (
          <View style={[styles.cell, cellWidth]}>
            <StandButton
              name={item.name}
              isSelected={isAtPosition(item, position)}
              onPress={() => chooseStand(chooseGroundStand(item, ground))}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN - 4},
  section: {gap: 8, paddingHorizontal: 4, paddingVertical: 8},
  cell: {padding: 4},
});
