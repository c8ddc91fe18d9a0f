import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {useRecordForm} from '../../components/forms/useRecordForm';
import {useNavigation} from '../../helpers/navigation';
import {selectDayReport} from '../../store/dayReports';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectHunt} from '../../store/hunts';
import {createRecordId, saveRecord} from '../../store/records';
import {selectToday} from '../../store/time';
import {formatHuntDate} from '../hunts/formatHunt';
import {
  dayReportSchema,
  EMPTY_VALUES,
  toDayReportDraft,
  toFormValues,
} from './dayReportForm';
import {messages} from './messages';
import {PhotosField} from './PhotosField';
import {TakesField} from './TakesField';

interface Props {
  huntId: string;
  /** Omitted for a new report. */
  reportId?: string;
}

export function DayReportEdit({huntId, reportId}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const [id] = useState(() => reportId ?? dispatch(createRecordId()));
  const hunt = useAppSelector(state => selectHunt(state, huntId));
  const report = useAppSelector(state => selectDayReport(state, id));
  const form = useRecordForm({
    storedValues: report && toFormValues(report),
    emptyValues: EMPTY_VALUES,
    validationSchema: dayReportSchema,
    async onSubmit(values) {
      await dispatch(saveRecord(toDayReportDraft(values, {id, huntId})));
      await navigation.close();
    },
  });

  return (
    <FormScreen title={formatMessage(messages.title)} form={form}>
      {hunt && (
        <View>
          <AppText variant="title">{hunt.title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatHuntDate(hunt, today)}
          </AppText>
        </View>
      )}
      <TakesField suggestedSpecies={hunt?.species ?? []} />
      <PhotosField />
      <TextField
        name="weather"
        label={formatMessage(messages.weather)}
        placeholder={formatMessage(messages.weatherPlaceholder)}
      />
      <TextField
        name="notes"
        label={formatMessage(messages.notes)}
        placeholder={formatMessage(messages.notesPlaceholder)}
        multiline
      />
    </FormScreen>
  );
}
