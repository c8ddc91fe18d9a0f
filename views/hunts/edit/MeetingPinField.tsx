import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {PickerField} from '../../../components/forms/PickerField';
import {menuSheet} from '../../../components/screens';
import type {LatLng} from '../../../domain/geo/coordinates';
import {getMeetingPosition} from '../../../domain/geo/huntStand';
import {useNavigation} from '../../../helpers/navigation';
import {pinPickerScreen} from '../../map/screens';
import {messages} from '../messages';
import type {HuntFormValues} from './huntForm';

export function MeetingPinField(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {values, setValues} = useFormikContext<HuntFormValues>();
  const position = getMeetingPosition(values);
  const title = formatMessage(messages.meetingPoint);

  function setPosition(pin: LatLng | null): void {
    setValues({
      ...values,
      meetingLat: pin?.lat ?? null,
      meetingLng: pin?.lng ?? null,
    });
  }

  function pickPin(): void {
    navigation.open(pinPickerScreen, {
      title,
      groundId: values.groundId,
      initialPosition: position,
      onPick: setPosition,
    });
  }

  function openPinMenu(): void {
    navigation.open(menuSheet, {
      title,
      items: [
        {
          icon: 'environment',
          label: formatMessage(messages.movePin),
          onPress: pickPin,
        },
        {
          icon: 'delete',
          label: formatMessage(messages.removePin),
          isDestructive: true,
          onPress: () => setPosition(null),
        },
      ],
    });
  }

  return (
    <PickerField
      label={formatMessage(messages.meetingPin)}
      valueText={position && formatMessage(messages.pinSet)}
      placeholder={formatMessage(messages.markOnMap)}
      icon="environment"
      onPress={position ? openPinMenu : pickPin}
    />
  );
}
