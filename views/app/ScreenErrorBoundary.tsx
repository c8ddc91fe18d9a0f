import {Component, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useBackHandler, useNavigation} from '../../helpers/navigation';
import {commonMessages} from '../../i18n/commonMessages';
import {useOpenInspection} from '../inspection/useOpenInspection';
import {messages} from './messages';

interface Props {
  /** False for a root or tab screen, which has nothing behind it. */
  canClose: boolean;
  children: ReactNode;
}

function CloseButton(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  useBackHandler(navigation.close);
  return (
    <Button
      variant="text"
      label={formatMessage(commonMessages.back)}
      onPress={navigation.close}
    />
  );
}

function ScreenError({
  canClose,
  onRetry,
}: {
  canClose: boolean;
  onRetry(): void;
}): ReactElement {
  const {formatMessage} = useIntl();
  const openInspection = useOpenInspection();
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={formatMessage(messages.errorTitle)}
        message={formatMessage(messages.errorMessage)}>
        <Button label={formatMessage(commonMessages.retry)} onPress={onRetry} />
        <Button
          variant="accent"
          icon="safety"
          label={formatMessage(messages.openInspection)}
          onPress={openInspection}
        />
        {canClose && <CloseButton />}
      </EmptyState>
    </Screen>
  );
}

/** Keeps a rendering error inside its screen. */
export class ScreenErrorBoundary extends Component<Props, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ScreenError
        canClose={this.props.canClose}
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
