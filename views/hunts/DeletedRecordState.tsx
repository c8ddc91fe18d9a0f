import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../../helpers/navigation';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

/** For a screen whose record sync has deleted. */
export function DeletedRecordState({title}: {title: string}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="delete"
      title={title}
      message={formatMessage(messages.deletedElsewhere)}>
      <Button
        label={formatMessage(commonMessages.understood)}
        onPress={navigation.close}
      />
    </EmptyState>
  );
}
