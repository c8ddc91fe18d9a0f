import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {FormScreen} from '../../../components/forms/FormScreen';
import {TextField} from '../../../components/forms/TextField';
import {useRecordForm} from '../../../components/forms/useRecordForm';
import {SectionTitle} from '../../../components/SectionTitle';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {HUNT_KINDS} from '../../../domain/hunts/hunt';
import {useNavigation} from '../../../helpers/navigation';
import {selectHuntReports} from '../../../store/dayReports';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectHunt} from '../../../store/hunts';
import {createRecordId, saveRecord} from '../../../store/records';
import {selectNow} from '../../../store/time';
import {messages} from '../messages';
import {GroundFields} from './GroundFields';
import {
  createEmptyValues,
  createHuntSchema,
  LINKED_FIELDS,
  toFormValues,
  toHuntDraft,
} from './huntForm';
import {MeetingPinField} from './MeetingPinField';
import {ScheduleFields} from './ScheduleFields';
import {SpeciesField} from './SpeciesField';

export function HuntEdit({huntId}: {huntId?: string}): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [id] = useState(() => huntId ?? dispatch(createRecordId()));
  const hunt = useAppSelector(state => selectHunt(state, id));
  const now = useAppSelector(selectNow);
  const hasReport = useAppSelector(
    state => selectHuntReports(state, id).length > 0,
  );
  const form = useRecordForm({
    storedValues: hunt && toFormValues(hunt),
    emptyValues: createEmptyValues(id),
    validationSchema: createHuntSchema(hasReport ? now : Infinity),
    linkedFields: LINKED_FIELDS,
    async onSubmit(values) {
      await dispatch(saveRecord(toHuntDraft(values)));
      await navigation.close();
    },
  });
  const kindLabel = formatMessage(messages.kindLabel);

  return (
    <FormScreen
      title={formatMessage(huntId ? messages.editTitle : messages.newTitle)}
      form={form}>
      <TextField
        name="title"
        label={formatMessage(messages.title)}
        placeholder={formatMessage(messages.titlePlaceholder)}
      />
      <ScheduleFields />
      <FieldFrame label={kindLabel}>
        <SegmentedControl
          label={kindLabel}
          options={HUNT_KINDS.map(kind => ({
            value: kind,
            label: formatMessage(
              kind === 'other' ? messages.otherKind : messages.kind,
              {kind},
            ),
          }))}
          value={form.values.kind}
          onChange={kind => form.setFieldValue('kind', kind)}
        />
      </FieldFrame>
      <SectionTitle>{formatMessage(messages.optionalFields)}</SectionTitle>
      <SpeciesField />
      <GroundFields />
      <TextField
        name="meetingText"
        label={formatMessage(messages.meetingPoint)}
        placeholder={formatMessage(messages.meetingPlaceholder)}
      />
      <MeetingPinField />
      <TextField
        name="organiser"
        label={formatMessage(messages.organiser)}
        autoCapitalize="words"
      />
      <TextField
        name="organiserContact"
        label={formatMessage(messages.organiserContact)}
        placeholder={formatMessage(messages.contactPlaceholder)}
        hint={formatMessage(messages.contactHint)}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="rules"
        label={formatMessage(messages.rules)}
        placeholder={formatMessage(messages.rulesPlaceholder)}
        multiline
      />
    </FormScreen>
  );
}
