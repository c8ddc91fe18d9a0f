import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {commonMessages} from '../../i18n/commonMessages';
import {useServices} from '../../services/context';
import {messages} from './messages';
import type {CameraAccess} from './useCameraAccess';

interface Props {
  access: CameraAccess;
  onLeave(): void;
  /** The buttons that continue without the camera. */
  children: ReactNode;
}

/** Explains a denied or unavailable camera. */
export function CameraFallback({
  access,
  onLeave,
  children,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {system} = useServices();
  const isDenied = access.status === 'denied';
  const title = formatMessage(messages.cameraTitle);
  return (
    <Screen
      header={<Header variant="close" title={title} onLeave={onLeave} />}
      footer={
        <Button
          variant="text"
          label={formatMessage(
            isDenied ? commonMessages.openSettings : commonMessages.retry,
          )}
          onPress={isDenied ? system.openSettings : access.requestAccess}
        />
      }>
      <EmptyState
        icon="camera"
        title={formatMessage(
          isDenied ? messages.deniedTitle : messages.unavailableTitle,
        )}
        message={formatMessage(
          isDenied ? messages.deniedMessage : messages.unavailableMessage,
        )}>
        {children}
      </EmptyState>
    </Screen>
  );
}
