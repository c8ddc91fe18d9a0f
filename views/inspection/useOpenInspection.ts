import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch} from '../../store/hooks';
import {authorizeInspectionEntry} from '../../store/lock';
import {inspectionScreen} from './screens';

export function useOpenInspection(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async () => {
    if (await dispatch(authorizeInspectionEntry())) {
      await navigation.open(inspectionScreen);
    }
  };
}
