import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useAction} from '../../helpers/useAction';
import {useDialogs} from '../../helpers/useDialogs';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  openStorage,
  selectStorageStatus,
  wipeLocalData,
} from '../../store/launch';
import {messages} from './messages';

export function Recovery(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const status = useAppSelector(selectStorageStatus);
  const [hasRetried, setHasRetried] = useState(false);

  const retry = useAction(async () => {
    await dispatch(openStorage());
    setHasRetried(true);
  }, formatMessage(messages.title));

  const wipe = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(messages.wipeTitle),
      message: formatMessage(messages.wipeMessage),
      confirmLabel: formatMessage(messages.wipeConfirm),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(wipeLocalData());
    }
  }, formatMessage(messages.wipeFailed));

  if (status === 'open' || status === 'closed') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="key"
        title={formatMessage(messages.title)}
        message={formatMessage(messages[status])}>
        {hasRetried && (
          <Banner tone="error" message={formatMessage(messages.stillFailing)} />
        )}
        <Button
          label={formatMessage(commonMessages.retry)}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
        {/* A keystore that fails to answer may recover; a wipe is offered only after a retry. */}
        {(status === 'deviceKeyMissing' ||
          (status === 'unavailable' && hasRetried)) && (
          <Button
            variant="destructive"
            label={formatMessage(messages.startOver)}
            onPress={wipe.run}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
