import {toCalendarDate} from '../../domain/calendarDate';
import type {Hunt} from '../../domain/hunts/hunt';
import {
  type DocumentWarning,
  getDocumentWarnings,
} from '../../domain/hunts/readiness';
import {useNavigation} from '../../helpers/navigation';
import {selectDocuments} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {documentDetailScreen, documentEditScreen} from '../documents/screens';
import {useAddDocument} from '../documents/useAddDocument';
import {useGround} from './useGround';

interface DocumentWarnings {
  warnings: DocumentWarning[];
  openFix(warning: DocumentWarning): void;
}

export function useDocumentWarnings(hunt: Hunt): DocumentWarnings {
  const navigation = useNavigation();
  const addDocument = useAddDocument();
  const documents = useAppSelector(selectDocuments);
  const {ground} = useGround(hunt.groundId);

  function openFix(warning: DocumentWarning): void {
    if (warning.cause === 'regionNotCovered') {
      addDocument();
    } else if (warning.cause === 'regionMissing') {
      navigation.open(documentEditScreen, {documentId: warning.document.id});
    } else {
      navigation.open(documentDetailScreen, {documentId: warning.document.id});
    }
  }

  return {
    warnings: getDocumentWarnings(
      documents,
      toCalendarDate(hunt.startsAt),
      ground?.region ?? null,
    ),
    openFix,
  };
}
