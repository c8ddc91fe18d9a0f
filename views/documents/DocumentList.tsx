import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header, HeaderAddButton} from '../../components/Header';
import {RecordsGate} from '../../components/RecordsGate';
import {Screen} from '../../components/Screen';
import {FREE_DOCUMENT_LIMIT} from '../../domain/plans/plan';
import {selectDocumentCount, selectDocuments} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {selectPlan} from '../../store/plan';
import {DocumentSections} from './DocumentSections';
import {messages} from './messages';
import {useAddDocument} from './useAddDocument';
import {useDocumentSources} from './useDocumentSources';

function NoDocuments(): ReactElement {
  const {formatMessage} = useIntl();
  const {startScan, chooseImportSource} = useDocumentSources();
  return (
    <EmptyState
      icon="idcard"
      title={formatMessage(messages.emptyTitle)}
      message={formatMessage(messages.emptyMessage)}>
      <Button
        icon="scan"
        label={formatMessage(messages.scan)}
        onPress={startScan}
      />
      <Button
        variant="secondary"
        label={formatMessage(messages.importPdfOrPhoto)}
        onPress={chooseImportSource}
      />
    </EmptyState>
  );
}

function FreePlanUsage(): ReactElement | null {
  const {formatMessage} = useIntl();
  const count = useAppSelector(selectDocumentCount);
  if (useAppSelector(selectPlan) !== 'free') {
    return null;
  }
  return (
    <AppText
      variant="detail"
      color="textSecondary"
      isCentered
      style={styles.usage}>
      {formatMessage(
        count > FREE_DOCUMENT_LIMIT
          ? messages.freePlanExceeded
          : messages.freePlanUsage,
        {count, limit: FREE_DOCUMENT_LIMIT},
      )}
    </AppText>
  );
}

export function DocumentList(): ReactElement {
  const {formatMessage} = useIntl();
  const documents = useAppSelector(selectDocuments);
  const addDocument = useAddDocument();
  const header = (
    <Header
      variant="tab"
      title={formatMessage(messages.listTitle)}
      action={
        <HeaderAddButton
          label={formatMessage(messages.add)}
          onPress={addDocument}
        />
      }
    />
  );
  const isEmpty = documents.length === 0;
  return (
    <Screen header={header} isScrollable={isEmpty}>
      <RecordsGate kinds={['document']}>
        {isEmpty ? (
          <NoDocuments />
        ) : (
          <DocumentSections documents={documents} footer={<FreePlanUsage />} />
        )}
      </RecordsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({usage: {marginTop: 16}});
