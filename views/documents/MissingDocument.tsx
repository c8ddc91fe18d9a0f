import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../helpers/navigation';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

/** The screen for a document that is not in the store. */
export function MissingDocument(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="file-unknown"
        title={formatMessage(messages.missingTitle)}
        message={formatMessage(messages.missingMessage)}>
        <Button
          label={formatMessage(commonMessages.back)}
          onPress={navigation.close}
        />
      </EmptyState>
    </Screen>
  );
}
