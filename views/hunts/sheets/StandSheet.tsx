import {type ReactElement, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {LabeledInput} from '../../../components/forms/TextField';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/sheets/Sheet';
import {useCloseAndRun} from '../../../components/sheets/useCloseAndRun';
import {isSameLatLng} from '../../../domain/geo/coordinates';
import {
  getHuntStandPosition,
  getStandNumber,
} from '../../../domain/geo/huntStand';
import {MAX_NAME_LENGTH, type Stand} from '../../../domain/grounds/ground';
import {sortByName} from '../../../domain/grounds/sortByName';
import {searchStands} from '../../../domain/grounds/stands';
import {
  chooseGroundStand,
  hasOwnStand,
  NO_STAND,
  type OwnStand,
  setStandLabel,
  setStandPin,
} from '../../../domain/hunts/ownStand';
import {useNavigation} from '../../../helpers/navigation';
import {SCREEN_MARGIN} from '../../../helpers/theme';
import {useIsCompact} from '../../../helpers/useIsCompact';
import {pinPickerScreen} from '../../map/screens';
import {messages} from '../messages';
import {useGround} from '../useGround';
import {StandButton} from './StandButton';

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
  const stands = useMemo(() => sortByName(ground?.stands ?? []), [ground]);
  const columnCount = getColumnCount(stands, useIsCompact());
  const [label, setLabel] = useState('');
  const closeAndRun = useCloseAndRun();
  const hasLabel = label.trim() !== '';
  const position = getHuntStandPosition(value, ground);

  function chooseStand(stand: OwnStand): void {
    closeAndRun(() => onChange(stand));
  }

  function saveLabel(): void {
    if (hasLabel) {
      chooseStand(setStandLabel(value, label, ground));
    }
  }

  function pickPin(): void {
    const labelled = hasLabel ? setStandLabel(value, label, ground) : value;
    closeAndRun(() =>
      navigation.open(pinPickerScreen, {
        title: formatMessage(messages.ownStand),
        groundId: ground?.id ?? null,
        initialPosition: getHuntStandPosition(labelled, ground),
        onPick: pin => onChange(setStandPin(labelled, pin)),
      }),
    );
  }

  const header = (
    <View style={styles.header}>
      <LabeledInput
        label={formatMessage(messages.standLabel)}
        value={label}
        placeholder={value.standLabel ?? undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setLabel}
        onSubmitEditing={saveLabel}
      />
    </View>
  );
  const pinLabel = formatMessage(messages.markOnMap);
  const actions = hasLabel ? (
    <>
      <Button
        label={formatMessage(messages.saveLabel, {label: label.trim()})}
        onPress={saveLabel}
        style={styles.mainAction}
      />
      <IconButton
        icon="environment"
        label={pinLabel}
        background="primaryContainer"
        onPress={pickPin}
      />
    </>
  ) : (
    <>
      <Button
        variant="secondary"
        icon="environment"
        label={pinLabel}
        onPress={pickPin}
        style={styles.mainAction}
      />
      {hasOwnStand(value) && (
        <IconButton
          icon="delete"
          color="error"
          label={formatMessage(messages.removeStand)}
          onPress={() => chooseStand(NO_STAND)}
        />
      )}
    </>
  );
  const cellWidth = {width: `${100 / columnCount}%`} as const;
  return (
    <Sheet title={formatMessage(messages.ownStand)}>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={searchStands(stands, label)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        renderItem={({item}) => (
          <View style={[styles.cell, cellWidth]}>
            <StandButton
              name={item.name}
              isSelected={isSameLatLng(item, position)}
              onPress={() => chooseStand(chooseGroundStand(item, ground))}
            />
          </View>
        )}
      />
      <View style={styles.actions}>{actions}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN - 4},
  header: {paddingHorizontal: 4, paddingVertical: 8},
  cell: {padding: 4},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
  },
  mainAction: {flex: 1},
});
