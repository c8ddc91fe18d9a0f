import {useIntl} from 'react-intl';
import {menuSheet} from '../../components/screens';
import type {MenuItem} from '../../components/sheets/MenuSheet';
import type {Ground} from '../../domain/grounds/ground';
import {useNavigation} from '../../helpers/navigation';
import {joinDetails} from '../../i18n/text';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {setMapFocus} from '../../store/mapFocus';
import {selectTileAreas} from '../../store/tileAreas';
import {selectToday} from '../../store/time';
import {groundEditScreen} from '../grounds/screens';
import {formatGroundSummary, selectGroundsByName} from './groundSummary';
import {downloadMessages, messages} from './messages';

interface GroundPicker {
  openPicker(): void;
  /** The map then shows the ground that the form saves. */
  addGround(): void;
}

export function useGroundPicker(current: Ground | null): GroundPicker {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const date = useAppSelector(selectToday);
  const grounds = useAppSelector(selectGroundsByName);
  const areas = useAppSelector(selectTileAreas);

  function showGround(groundId: string): void {
    dispatch(setMapFocus({date, groundId}));
  }

  function addGround(): void {
    navigation.open(groundEditScreen, {onSaved: showGround});
  }

  function getGroundItem(ground: Ground): MenuItem {
    const isReady = areas.some(
      area => area.groundId === ground.id && area.state === 'ready',
    );
    return {
      label: ground.name,
      detail: joinDetails([
        formatGroundSummary(ground),
        formatMessage(downloadMessages[isReady ? 'ready' : 'missing']),
      ]),
      isSelected: ground.id === current?.id,
      onPress: () => showGround(ground.id),
    };
  }

  function openPicker(): void {
    const items = grounds.map(getGroundItem);
    if (current) {
      items.push({
        label: formatMessage(messages.editGround),
        icon: 'edit',
        onPress: () =>
          navigation.open(groundEditScreen, {groundId: current.id}),
      });
    }
    items.push({
      label: formatMessage(messages.addGround),
      icon: 'plus',
      onPress: addGround,
    });
    navigation.open(menuSheet, {
      title: formatMessage(messages.groundsTitle),
      items,
    });
  }

  return {openPicker, addGround};
}
