import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import type {Document} from '../../domain/documents/document';
import {useNavigation} from '../../helpers/navigation';
import {useAction} from '../../helpers/useAction';
import {useDialogs} from '../../helpers/useDialogs';
import {commonMessages} from '../../i18n/commonMessages';
import {selectDocument} from '../../store/documents';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteRecord} from '../../store/records';
import {DocumentOverview} from './detail/DocumentOverview';
import {getDocumentName} from './documentText';
import {messages} from './messages';
import {MissingDocument} from './MissingDocument';

interface Props {
  documentId: string;
}

export function DocumentDetail({documentId}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const document = useAppSelector(state => selectDocument(state, documentId));

  const deletion = useAction(async (target: Document) => {
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(messages.deleteTitle, {
        name: getDocumentName(target),
      }),
      message: formatMessage(messages.deleteMessage),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord(target));
      await navigation.close();
    }
  }, formatMessage(messages.deleteFailed));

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
