import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';
import {huntEditScreen} from './screens';

/** Stands in for the upcoming hunts when there is none. */
export function AddHuntCard(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="calendar"
        title={formatMessage(messages.addNextHunt)}
        subtitle={formatMessage(messages.addHuntDetail)}
        onPress={() => navigation.open(huntEditScreen)}
      />
    </Card>
  );
}
