import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {useDeletion} from '../../components/useDeletion';
import type {Document} from '../../domain/documents/document';
import {useNavigation} from '../../helpers/navigation';
import {getDocumentName} from '../../i18n/documents';
import {selectDocument} from '../../store/documents';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteRecord} from '../../store/records';
import {DocumentOverview} from './detail/DocumentOverview';
import {messages} from './messages';
import {MissingDocument} from './MissingDocument';

interface Props {
  documentId: string;
}

export function DocumentDetail({documentId}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const document = useAppSelector(state => selectDocument(state, documentId));

  const deletion = useDeletion<Document>({
    describe: target => ({
      title: formatMessage(messages.deleteTitle, {
        name: getDocumentName(target),
      }),
      message: formatMessage(messages.deleteMessage),
    }),
    async perform(target) {
      await dispatch(deleteRecord(target));
      await navigation.close();
    },
    errorTitle: formatMessage(messages.deleteFailed),
  });

  if (!document) {
    // After the user's own deletion, the screen is already closing.
    return deletion.isRunning ? <Screen>{null}</Screen> : <MissingDocument />;
  }
  return (
    <DocumentOverview
      document={document}
      onDelete={() => deletion.run(document)}
    />
  );
}
