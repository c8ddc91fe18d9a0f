import type {Hunt} from '../../domain/hunts/hunt';
import {useNavigation} from '../../helpers/navigation';
import {groundMapScreen} from './screens';

/** Returns the function that selects the Map tab, aimed at a hunt's stand or meeting point. */
export function useShowHuntOnMap(): (
  hunt: Hunt,
  target: 'stand' | 'meetingPoint',
) => void {
  const navigation = useNavigation();
  return () => navigation.selectTab(groundMapScreen);
}
