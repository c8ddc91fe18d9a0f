import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {PickerField} from '../../../components/forms/PickerField';
import {menuSheet} from '../../../components/screens';
import {NO_STAND} from '../../../domain/hunts/ownStand';
import {useNavigation} from '../../../helpers/navigation';
import {getRegionName} from '../../../i18n/regions';
import {selectGrounds} from '../../../store/grounds';
import {useAppSelector} from '../../../store/hooks';
import {groundEditScreen} from '../../grounds/screens';
import {formatOwnStand} from '../formatHunt';
import {messages} from '../messages';
import {standSheet} from '../screens';
import {useGround} from '../useGround';
import type {HuntFormValues} from './huntForm';

/** The ground, and the hunter's stand in it. */
export function GroundFields(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const grounds = useAppSelector(selectGrounds);
  const {values, setValues} = useFormikContext<HuntFormValues>();
  const {ground, isDeleted} = useGround(values.groundId);
  const groundLabel = formatMessage(messages.ground);

  function setGround(groundId: string | null): void {
    // A stand of the previous ground would point to the wrong place.
    const leavesGround = ground !== undefined && ground.id !== groundId;
    setValues({...values, groundId, ...(leavesGround && NO_STAND)});
  }

  function chooseGround(): void {
    navigation.open(menuSheet, {
      title: groundLabel,
      items: [
        {
          label: formatMessage(messages.noGround),
          isSelected: ground === undefined,
          onPress: () => setGround(null),
        },
        ...grounds.map(({id, name, region}) => ({
          label: name,
          detail: region ? getRegionName(region) : undefined,
          isSelected: id === values.groundId,
          onPress: () => setGround(id),
        })),
        {
          icon: 'plus',
          label: formatMessage(messages.createGround),
          onPress: () =>
            navigation.open(groundEditScreen, {onSaved: setGround}),
        },
      ],
    });
  }

  return (
    <>
      <PickerField
        label={groundLabel}
        valueText={ground?.name ?? null}
        placeholder={formatMessage(
          isDeleted ? messages.deletedGround : messages.noGround,
        )}
        icon="down"
        onPress={chooseGround}
      />
      <PickerField
        label={formatMessage(messages.ownStand)}
        valueText={formatOwnStand(values)}
        placeholder={formatMessage(messages.standPlaceholder)}
        icon="aim"
        onPress={() =>
          navigation.open(standSheet, {
            groundId: values.groundId,
            value: values,
            onChange: stand => setValues({...values, ...stand}),
          })
        }
      />
    </>
  );
}
