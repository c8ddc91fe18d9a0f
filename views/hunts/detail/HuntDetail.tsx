import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Header, HeaderAction} from '../../../components/Header';
import {RecordsGate} from '../../../components/RecordsGate';
import {Screen} from '../../../components/Screen';
import {SectionTitle} from '../../../components/SectionTitle';
import {useDeletion} from '../../../components/useDeletion';
import {toCalendarDate} from '../../../domain/calendarDate';
import type {Hunt} from '../../../domain/hunts/hunt';
import {useNavigation} from '../../../helpers/navigation';
import {commonMessages} from '../../../i18n/commonMessages';
import {
  selectCanWriteReport,
  selectHuntReports,
} from '../../../store/dayReports';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {deleteHunt, selectHunt} from '../../../store/hunts';
import {selectToday} from '../../../store/time';
import {DayReportCard} from '../../day-reports/DayReportCard';
import {dayReportEditScreen} from '../../day-reports/screens';
import {useDeleteReport} from '../../day-reports/useDeleteReport';
import {DeletedRecordState} from '../DeletedRecordState';
import {formatLongStart} from '../formatHunt';
import {messages} from '../messages';
import {huntEditScreen} from '../screens';
import {DocumentWarningBanners} from './DocumentWarningBanners';
import {MeetingCard} from './MeetingCard';
import {StandCard} from './StandCard';

function Reports({huntId}: {huntId: string}): ReactElement | null {
  const {formatMessage} = useIntl();
  const reports = useAppSelector(state => selectHuntReports(state, huntId));
  const deletion = useDeleteReport();
  const count = reports.length;
  if (count === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{formatMessage(messages.reports, {count})}</SectionTitle>
      {count > 1 && (
        <Banner
          tone="warning"
          icon="info-circle-filled"
          title={formatMessage(messages.secondReportTitle, {count})}
          message={formatMessage(messages.secondReportMessage)}
        />
      )}
      {reports.map(report => (
        <DayReportCard
          key={report.id}
          report={report}
          onDelete={deletion.run}
        />
      ))}
      <SectionTitle>{formatMessage(messages.huntData)}</SectionTitle>
    </>
  );
}

function Content({hunt}: {hunt: Hunt}): ReactElement {
  const {formatMessage} = useIntl();
  const today = useAppSelector(selectToday);
  const isUpcoming = toCalendarDate(hunt.startsAt) >= today;
  return (
    <>
      <View>
        <AppText role="heading" variant="display">
          {hunt.title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {formatLongStart(hunt, today)}
        </AppText>
      </View>
      {hunt.species.length > 0 && (
        <View style={styles.species}>
          {hunt.species.map((species, index) => (
            <Badge key={index} label={species} />
          ))}
        </View>
      )}
      {isUpcoming && <DocumentWarningBanners hunt={hunt} />}
      <Reports huntId={hunt.id} />
      <StandCard hunt={hunt} isUpcoming={isUpcoming} />
      <MeetingCard hunt={hunt} />
      {hunt.rules !== '' && (
        <>
          <SectionTitle>{formatMessage(messages.rules)}</SectionTitle>
          <AppText selectable>{hunt.rules}</AppText>
        </>
      )}
    </>
  );
}

export function HuntDetail({huntId}: {huntId: string}): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hunt = useAppSelector(state => selectHunt(state, huntId));
  const reportCount = useAppSelector(
    state => selectHuntReports(state, huntId).length,
  );
  const canWriteReport = useAppSelector(
    state => hunt !== undefined && selectCanWriteReport(state, hunt),
  );

  const deletion = useDeletion<Hunt>({
    describe: ({title}) => ({
      title: formatMessage(messages.deleteTitle, {title}),
      message: formatMessage(messages.deleteMessage, {reportCount}),
    }),
    async perform(target) {
      await dispatch(deleteHunt(target));
      await navigation.close();
    },
    errorTitle: formatMessage(messages.deleteFailed),
  });

  const header = (
    <Header
      variant="back"
      title={formatMessage(messages.kind, {kind: hunt?.kind ?? 'other'})}
      action={
        hunt && (
          <HeaderAction
            label={formatMessage(commonMessages.edit)}
            onPress={() => navigation.open(huntEditScreen, {huntId})}
          />
        )
      }
    />
  );
  const footer = canWriteReport && (
    <Button
      icon="edit"
      label={formatMessage(messages.writeReport)}
      onPress={() => navigation.open(dayReportEditScreen, {huntId})}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <RecordsGate kinds={['hunt', 'dayReport']}>
        {hunt && (
          <>
            <Content hunt={hunt} />
            <Button
              variant="destructive"
              icon="delete"
              label={formatMessage(messages.deleteHunt)}
              onPress={() => deletion.run(hunt)}
              style={styles.deleteButton}
            />
          </>
        )}
        {!hunt && !deletion.isRunning && (
          <DeletedRecordState title={formatMessage(messages.huntDeleted)} />
        )}
      </RecordsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  species: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  deleteButton: {marginTop: 12},
});
