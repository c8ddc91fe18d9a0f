import type {HuntTarget} from '../../domain/geo/mapSubject';
import type {Hunt} from '../../domain/hunts/hunt';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {setMapFocus} from '../../store/mapFocus';
import {selectToday} from '../../store/time';
import {groundMapScreen} from './screens';

/** Returns the function that selects the Map tab, aimed at a hunt's stand or meeting point. */
export function useShowHuntOnMap(): (hunt: Hunt, target: HuntTarget) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const date = useAppSelector(selectToday);
  return (hunt, target) => {
    dispatch(setMapFocus({date, huntId: hunt.id, target}));
    navigation.selectTab(groundMapScreen);
  };
}
