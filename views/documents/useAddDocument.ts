import {useNavigation} from '../../helpers/navigation';
import {selectCanAddDocument} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {paywallScreen} from '../paywall/screens';
import {useDocumentSources} from './useDocumentSources';

/** Returns the function that starts adding a document, or opens the Paywall at the limit. */
export function useAddDocument(): () => void {
  const navigation = useNavigation();
  const canAddDocument = useAppSelector(selectCanAddDocument);
  const {chooseSource} = useDocumentSources();
  return canAddDocument ? chooseSource : () => navigation.open(paywallScreen);
}
