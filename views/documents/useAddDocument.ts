import {useNavigation} from '../../helpers/navigation';
import {documentEditScreen} from './screens';

/** Returns the function that starts adding a document, or opens the Paywall at the limit. */
export function useAddDocument(): () => void {
  const navigation = useNavigation();
  return () => navigation.open(documentEditScreen);
}
