import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Header, HeaderAction} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import type {LatLng} from '../../../domain/geo/coordinates';
import {MAX_STAND_COUNT} from '../../../domain/geo/GroundFileError';
import type {Stand} from '../../../domain/grounds/ground';
import {createStand, getNextStandNumber} from '../../../domain/grounds/stands';
import {useNavigation} from '../../../helpers/navigation';
import {pinPickerScreen} from '../../map/screens';
import type {GeometryEditorProps} from '../GeometryCard';
import {messages, standMessages} from '../messages';
import {standEditScreen} from '../screens';
import {StandBrowser} from './StandBrowser';

/** Reports each change at once, so leaving the screen loses nothing. */
export function StandList({
  ground: initialGround,
  onChange,
}: GeometryEditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const [stands, setStands] = useState(initialGround.stands);
  const ground = {...initialGround, stands};
  const hasStands = stands.length > 0;
  const isFull = stands.length >= MAX_STAND_COUNT;

  function changeStands(nextStands: Stand[]): void {
    setStands(nextStands);
    onChange({stands: nextStands});
  }

  function openStand(stand: Stand): void {
    const otherStands = stands.filter(other => other !== stand);
    navigation.open(standEditScreen, {
      stand,
      ground: {...ground, stands: otherStands},
      onSubmit: edited =>
        changeStands(stands.map(other => (other === stand ? edited : other))),
      onDelete: () => changeStands(otherStands),
    });
  }

  function openNewStand(position: LatLng): void {
    navigation.open(standEditScreen, {
      stand: createStand(String(getNextStandNumber(stands)), position),
      ground,
      onSubmit: added => changeStands([...stands, added]),
    });
  }

  const header = (
    <Header
      variant="back"
      title={formatMessage(messages.stands)}
      action={
        <HeaderAction
          label={formatMessage(messages.done)}
          onPress={navigation.close}
        />
      }
    />
  );
  const footer = (
    <>
      {isFull && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {formatMessage(standMessages.limitReached, {max: MAX_STAND_COUNT})}
        </AppText>
      )}
      <Button
        icon="plus"
        label={formatMessage(standMessages.add)}
        isDisabled={isFull}
        onPress={() =>
          navigation.open(pinPickerScreen, {
            title: formatMessage(standMessages.newTitle),
            groundId: ground.id,
            ground,
            initialPosition: null,
            onPick: openNewStand,
          })
        }
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={!hasStands}>
      {hasStands ? (
        <StandBrowser ground={ground} onStandPress={openStand} />
      ) : (
        <EmptyState
          icon="environment"
          title={formatMessage(standMessages.emptyTitle)}
          message={formatMessage(standMessages.emptyMessage)}
        />
      )}
    </Screen>
  );
}
