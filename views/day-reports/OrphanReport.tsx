import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../helpers/navigation';
import {selectDayReport} from '../../store/dayReports';
import {useAppSelector} from '../../store/hooks';
import {DeletedRecordState} from '../hunts/DeletedRecordState';
import {DayReportCard} from './DayReportCard';
import {messages} from './messages';
import {useDeleteReport} from './useDeleteReport';

/** A report whose hunt another phone deleted. */
export function OrphanReport({reportId}: {reportId: string}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const report = useAppSelector(state => selectDayReport(state, reportId));
  const deletion = useDeleteReport(navigation.close);
  return (
    <Screen
      header={<Header variant="back" title={formatMessage(messages.title)} />}>
      {report && (
        <>
          <Banner
            tone="primary"
            title={formatMessage(messages.orphanTitle)}
            message={formatMessage(messages.orphanMessage)}
          />
          <DayReportCard report={report} onDelete={deletion.run} />
        </>
      )}
      {!report && !deletion.isRunning && (
        <DeletedRecordState title={formatMessage(messages.reportDeleted)} />
      )}
    </Screen>
  );
}
