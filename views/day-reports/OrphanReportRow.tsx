import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ListRow} from '../../components/ListRow';
import {toCalendarDate} from '../../domain/calendarDate';
import type {DayReport} from '../../domain/hunts/dayReport';
import {useNavigation} from '../../helpers/navigation';
import {formatLongDate} from '../../i18n/dates';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {summarizeReports} from './formatReport';
import {messages} from './messages';
import {orphanReportScreen} from './screens';

export function OrphanReportRow({report}: {report: DayReport}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  return (
    <ListRow
      icon="file-text"
      title={summarizeReports([report])}
      subtitle={formatMessage(messages.savedOn, {
        date: formatLongDate(toCalendarDate(report.updatedAt), today),
      })}
      onPress={() => navigation.open(orphanReportScreen, {reportId: report.id})}
    />
  );
}
