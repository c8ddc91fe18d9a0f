import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/forms/FormScreen';
import {SelectField} from '../../components/forms/SelectField';
import {TextField} from '../../components/forms/TextField';
import {useRecordForm} from '../../components/forms/useRecordForm';
import {SectionTitle} from '../../components/SectionTitle';
import {useDeletion} from '../../components/useDeletion';
import type {Ground, GroundGeometry} from '../../domain/grounds/ground';
import {REGION_CODES} from '../../domain/regions';
import {useNavigation} from '../../helpers/navigation';
import {getRegionName} from '../../i18n/regions';
import {useAppDispatch} from '../../store/hooks';
import {createRecordId, deleteRecord, saveRecord} from '../../store/records';
import {GeometryCard} from './GeometryCard';
import {messages} from './messages';
import {nameSchema} from './nameSchema';

function DeleteButton({ground}: {ground: Ground}): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const deletion = useDeletion<Ground>({
    describe: ({name}) => ({
      title: formatMessage(messages.deleteTitle, {name}),
      message: formatMessage(messages.deleteMessage),
    }),
    async perform(target) {
      await dispatch(deleteRecord(target));
      await navigation.close();
    },
    errorTitle: formatMessage(messages.deleteFailed),
  });
  return (
    <Button
      variant="destructive"
      icon="delete"
      label={formatMessage(messages.delete)}
      onPress={() => deletion.run(ground)}
    />
  );
}

interface Props {
  edited?: Ground;
  onSaved?(groundId: string): void;
}

export function GroundForm({edited, onSaved}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // Fixed, so that retrying a failed save cannot add the ground twice.
  const [id] = useState(() => edited?.id ?? dispatch(createRecordId()));
  // Not in Formik, which would copy and compare it on each keystroke.
  const [changes, setChanges] = useState<Partial<GroundGeometry> | null>(null);
  const geometry: GroundGeometry = {
    boundary: edited?.boundary ?? null,
    stands: edited?.stands ?? [],
    ...changes,
  };
  const form = useRecordForm<Pick<Ground, 'name' | 'region'>>({
    storedValues: edited && {name: edited.name, region: edited.region},
    emptyValues: {name: '', region: null},
    validationSchema: nameSchema,
    async onSubmit({name, region}) {
      await dispatch(
        saveRecord({
          recordKind: 'ground',
          id,
          name: name.trim(),
          region,
          ...geometry,
        }),
      );
      onSaved?.(id);
      await navigation.close();
    },
  });

  return (
    <FormScreen
      title={formatMessage(edited ? messages.editTitle : messages.newTitle)}
      form={form}
      hasUnsavedChanges={form.dirty || changes !== null}>
      <TextField
        name="name"
        label={formatMessage(messages.name)}
        placeholder={formatMessage(messages.namePlaceholder)}
        autoCapitalize="words"
      />
      <SelectField
        name="region"
        label={formatMessage(messages.region)}
        options={[
          {value: null, label: formatMessage(messages.noRegion)},
          ...REGION_CODES.map(value => ({value, label: getRegionName(value)})),
        ]}
      />
      <SectionTitle>{formatMessage(messages.mapSection)}</SectionTitle>
      <GeometryCard
        ground={{id, ...geometry}}
        onChange={change => setChanges(previous => ({...previous, ...change}))}
      />
      {edited && <DeleteButton ground={edited} />}
    </FormScreen>
  );
}
