import {useFormik} from 'formik';
import {type ReactElement, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormScreen} from '../../../components/forms/FormScreen';
import {TextField} from '../../../components/forms/TextField';
import {ListRow} from '../../../components/ListRow';
import {formatStandName} from '../../../components/map/standNames';
import {useDeletion} from '../../../components/useDeletion';
import type {LatLng} from '../../../domain/geo/coordinates';
import {getBoundingBox} from '../../../domain/geo/measurements';
import type {Stand} from '../../../domain/grounds/ground';
import {createStand, hasStandNamed} from '../../../domain/grounds/stands';
import {useNavigation} from '../../../helpers/navigation';
import {pinPickerScreen} from '../../map/screens';
import type {GeometryEditorProps} from '../GeometryCard';
import {MapThumbnail} from '../MapThumbnail';
import {messages, standMessages} from '../messages';
import {nameSchema} from '../nameSchema';

interface Props {
  stand: Stand;
  /** Without `stand`. */
  ground: GeometryEditorProps['ground'];
  onSubmit(stand: Stand): void;
  /** Omitted for a new stand. */
  onDelete?(): void;
}

export function StandEdit({
  stand,
  ground,
  onSubmit,
  onDelete,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const [position, setPosition] = useState<LatLng>(stand);
  const form = useFormik({
    initialValues: {name: stand.name},
    validationSchema: nameSchema,
    async onSubmit({name}) {
      onSubmit(createStand(name, position));
      await navigation.close();
    },
  });
  const {name} = form.values;
  const previewStands = useMemo(
    () => [...ground.stands, createStand(name, position)],
    [ground.stands, name, position],
  );
  const isNew = onDelete === undefined;

  const deletion = useDeletion<Stand>({
    describe: target => ({
      title: formatMessage(messages.deleteTitle, {
        name: formatStandName(target.name),
      }),
      message: formatMessage(standMessages.deleteMessage),
    }),
    async perform() {
      onDelete?.();
      await navigation.close();
    },
    errorTitle: formatMessage(standMessages.deleteFailed),
  });

  return (
    <FormScreen
      title={formatMessage(
        isNew ? standMessages.newTitle : standMessages.editTitle,
      )}
      form={form}
      hasUnsavedChanges={isNew || form.dirty || position !== stand}
      submitLabel={formatMessage(
        isNew ? standMessages.submitNew : messages.done,
      )}>
      <TextField
        name="name"
        label={formatMessage(standMessages.name)}
        selectTextOnFocus
        warning={
          hasStandNamed(ground.stands, name)
            ? formatMessage(standMessages.duplicateName)
            : undefined
        }
      />
      <Card>
        <MapThumbnail
          ground={{...ground, stands: previewStands}}
          selectedStandIndex={ground.stands.length}
          bounds={getBoundingBox(null, [position])}
        />
        <ListRow
          icon="drag"
          title={formatMessage(standMessages.move)}
          subtitle={formatMessage(standMessages.moveDetail)}
          onPress={() =>
            navigation.open(pinPickerScreen, {
              title: formatMessage(standMessages.move),
              groundId: ground.id,
              ground,
              initialPosition: position,
              onPick: setPosition,
            })
          }
        />
      </Card>
      {!isNew && (
        <Button
          variant="destructive"
          icon="delete"
          label={formatMessage(standMessages.delete)}
          onPress={() => deletion.run(stand)}
        />
      )}
    </FormScreen>
  );
}
