import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {menuSheet} from '../../../components/screens';
import {getMeetingPosition} from '../../../domain/geo/huntStand';
import type {Hunt} from '../../../domain/hunts/hunt';
import {findPhoneNumbers} from '../../../domain/hunts/phoneNumbers';
import {useNavigation} from '../../../helpers/navigation';
import {useAction} from '../../../helpers/useAction';
import {joinDetails} from '../../../i18n/text';
import {useServices} from '../../../services/context';
import {useShowHuntOnMap} from '../../map/useShowHuntOnMap';
import {messages} from '../messages';

function OrganiserRow({hunt}: {hunt: Hunt}): ReactElement {
  const {formatMessage} = useIntl();
  const {system} = useServices();
  const navigation = useNavigation();
  const call = useAction(
    (phoneNumber: string) => system.openUrl(`tel:${phoneNumber}`),
    formatMessage(messages.callFailed),
  );
  const {organiser, organiserContact} = hunt;
  const phoneNumbers = findPhoneNumbers(organiserContact);
  const rowProps = {
    icon: 'team',
    title: organiser || organiserContact,
    subtitle: joinDetails([
      formatMessage(messages.organiserRole),
      organiser && organiserContact,
    ]),
  } as const;
  if (phoneNumbers.length === 0) {
    return <ListRow {...rowProps} />;
  }

  function callOrganiser(): void {
    if (phoneNumbers.length === 1) {
      call.run(phoneNumbers[0]);
      return;
    }
    navigation.open(menuSheet, {
      title: formatMessage(messages.call),
      items: phoneNumbers.map(phoneNumber => ({
        icon: 'phone' as const,
        label: phoneNumber,
        onPress: () => call.run(phoneNumber),
      })),
    });
  }

  return (
    <ListRow
      {...rowProps}
      aria-label={formatMessage(messages.callOrganiser, {
        name: joinDetails([organiser, organiserContact]),
      })}
      trailing={<Icon name="phone" color="primary" />}
      onPress={callOrganiser}
    />
  );
}

/** The meeting point and the organiser. Null when the hunt has neither. */
export function MeetingCard({hunt}: {hunt: Hunt}): ReactElement | null {
  const {formatMessage} = useIntl();
  const showHuntOnMap = useShowHuntOnMap();
  const hasPin = getMeetingPosition(hunt) !== null;
  const hasMeetingPoint = hasPin || hunt.meetingText !== '';
  const hasOrganiser = hunt.organiser !== '' || hunt.organiserContact !== '';
  if (!hasMeetingPoint && !hasOrganiser) {
    return null;
  }
  return (
    <Card>
      {hasMeetingPoint && (
        <ListRow
          icon="environment"
          title={hunt.meetingText || formatMessage(messages.pinSet)}
          subtitle={formatMessage(messages.meetingPoint)}
          onPress={
            hasPin ? () => showHuntOnMap(hunt, 'meetingPoint') : undefined
          }
        />
      )}
      {hasOrganiser && <OrganiserRow hunt={hunt} />}
    </Card>
  );
}
