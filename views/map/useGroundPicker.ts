import {useIntl} from 'react-intl';
import {shallowEqual} from 'react-redux';
import {menuSheet} from '../../components/screens';
import type {MenuItem} from '../../components/sheets/MenuSheet';
import type {Ground} from '../../domain/grounds/ground';
import {useNavigation} from '../../helpers/navigation';
import {joinDetails} from '../../i18n/text';
import {selectGrounds} from '../../store/grounds';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {setMapFocus} from '../../store/mapFocus';
import {selectMapStatus} from '../../store/tileCoverage';
import {selectToday} from '../../store/time';
import {groundEditScreen} from '../grounds/screens';
import {formatGroundSummary} from './groundSummary';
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
  const grounds = useAppSelector(selectGrounds);
  const statuses = useAppSelector(
    state => grounds.map(({id}) => selectMapStatus(state, id)),
    shallowEqual,
  );

  function showGround(groundId: string): void {
    dispatch(setMapFocus({date, groundId}));
  }

  function addGround(): void {
    navigation.open(groundEditScreen, {onSaved: showGround});
  }

  function getGroundItem(ground: Ground, index: number): MenuItem {
    return {
      label: ground.name,
      detail: joinDetails([
        formatGroundSummary(ground),
        formatMessage(downloadMessages[statuses[index]]),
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
