import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../helpers/navigation';
import {useAction} from '../../helpers/useAction';
import {joinDetails} from '../../i18n/text';
import type {ExportResult} from '../../persistence/archive/exportArchive';
import {discardExport, shareExport} from '../../store/archive';
import {useAppDispatch} from '../../store/hooks';
import {ArchiveScreen} from './ArchiveScreen';
import {formatArchiveSize} from './archiveText';
import {messages} from './messages';
import {OmissionBanners} from './OmissionBanners';

/** Opens the share sheet when it appears, and discards the file when it closes. */
export function ExportedFile({result}: {result: ExportResult}): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [wasShared, setWasShared] = useState(false);

  const share = useAction(async () => {
    if (await dispatch(shareExport(result))) {
      setWasShared(true);
    }
  }, formatMessage(messages.shareFailed));

  const handleMount = useEffectEvent(share.run);
  const handleUnmount = useEffectEvent(() =>
    dispatch(discardExport({wasShared})),
  );
  useEffect(() => {
    handleMount();
    return () => {
      handleUnmount();
    };
  }, []);

  const stage = wasShared ? 'exportShared' : 'exportReady';
  return (
    <ArchiveScreen
      title={formatMessage(messages.exportTitle)}
      footer={
        <>
          {wasShared && (
            <Button
              label={formatMessage(messages.done)}
              onPress={navigation.close}
            />
          )}
          <Button
            variant={wasShared ? 'text' : 'primary'}
            icon="share-alt"
            label={formatMessage(messages[wasShared ? 'shareAgain' : 'share'])}
            isLoading={share.isRunning}
            onPress={share.run}
          />
        </>
      }>
      <OmissionBanners {...result} />
      <EmptyState
        icon={wasShared ? 'check' : 'file-zip'}
        title={formatMessage(messages[`${stage}Title`])}
        message={formatMessage(messages[`${stage}Message`])}>
        <Card>
          <ListRow
            icon="file-zip"
            title={result.fileName}
            subtitle={joinDetails([
              formatArchiveSize(result.sizeBytes),
              formatMessage(messages.notEncrypted),
            ])}
          />
        </Card>
      </EmptyState>
    </ArchiveScreen>
  );
}
