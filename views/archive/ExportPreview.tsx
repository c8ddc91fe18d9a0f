import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {LoadingState} from '../../components/LoadingState';
import {SectionTitle} from '../../components/SectionTitle';
import {useNavigation} from '../../helpers/navigation';
import {commonMessages} from '../../i18n/commonMessages';
import {ArchiveScreen} from './ArchiveScreen';
import {formatArchiveSize} from './archiveText';
import {CONTENT_ICONS, CONTENT_KINDS, countContent} from './contentKinds';
import {ExportFailure} from './ExportFailure';
import {messages} from './messages';
import {OmissionBanners} from './OmissionBanners';
import {useExportPlan} from './useExportPlan';

export function ExportPreview({onExport}: {onExport(): void}): ReactElement {
  const {formatMessage, formatNumber} = useIntl();
  const navigation = useNavigation();
  const {state, reload} = useExportPlan();
  const title = formatMessage(messages.exportTitle);

  if (state.status === 'loading') {
    return (
      <ArchiveScreen title={title}>
        <LoadingState />
      </ArchiveScreen>
    );
  }
  if (state.status === 'failed') {
    return <ExportFailure error={state.error} onRetry={reload} />;
  }
  const {plan} = state;
  if (plan.records.length === 0) {
    return (
      <ArchiveScreen title={title}>
        <OmissionBanners {...plan} />
        <EmptyState
          icon="inbox"
          title={formatMessage(messages.nothingToExportTitle)}
          message={formatMessage(messages.nothingToExportMessage)}>
          <Button
            label={formatMessage(commonMessages.understood)}
            onPress={navigation.close}
          />
        </EmptyState>
      </ArchiveScreen>
    );
  }
  return (
    <ArchiveScreen
      title={title}
      footer={
        <Button
          icon="export"
          label={formatMessage(messages.createExport)}
          onPress={onExport}
        />
      }>
      <Banner
        tone="warning"
        icon="unlock-filled"
        title={formatMessage(messages.notEncryptedTitle)}
        message={formatMessage(messages.notEncryptedMessage)}
      />
      <OmissionBanners {...plan} />
      <SectionTitle>{formatMessage(messages.contents)}</SectionTitle>
      <Card>
        {CONTENT_KINDS.map(kind => {
          const count = countContent(kind, plan.records, plan.photos.length);
          return count > 0 ? (
            <ListRow
              key={kind}
              icon={CONTENT_ICONS[kind]}
              title={formatMessage(messages[kind])}
              trailing={
                <AppText variant="title">{formatNumber(count)}</AppText>
              }
            />
          ) : null;
        })}
      </Card>
      <AppText variant="detail" color="textSecondary">
        {formatMessage(messages.exportNote, {
          size: formatArchiveSize(plan.sizeBytes),
        })}
      </AppText>
    </ArchiveScreen>
  );
}
