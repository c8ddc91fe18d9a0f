import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {type CalendarDate, toCalendarDate} from '../../../domain/calendarDate';
import type {Hunt} from '../../../domain/hunts/hunt';
import type {DocumentWarning} from '../../../domain/hunts/readiness';
import {formatLongDate} from '../../../i18n/dates';
import {
  getDocumentQualifier,
  getDocumentTypeNoun,
} from '../../../i18n/documents';
import {intl} from '../../../i18n/intl';
import {getRegionName} from '../../../i18n/regions';
import {useAppSelector} from '../../../store/hooks';
import {selectToday} from '../../../store/time';
import {messages} from '../messages';
import {useDocumentWarnings} from '../useDocumentWarnings';

function describeWarning(
  warning: DocumentWarning,
  today: CalendarDate,
): string {
  if (warning.cause === 'regionMissing') {
    return intl.formatMessage(messages.regionMissing, {
      region: getRegionName(warning.region),
    });
  }
  if (warning.cause === 'regionNotCovered') {
    return intl.formatMessage(
      warning.hasInterregional
        ? messages.regionNotSignatory
        : messages.regionNotCovered,
      {region: getRegionName(warning.region)},
    );
  }
  const {cause, document, date} = warning;
  const noun = getDocumentTypeNoun(document.type);
  const qualifier = getDocumentQualifier(document);
  const expiresLater = cause === 'expired' && date >= today;
  return intl.formatMessage(messages[expiresLater ? 'expiresBefore' : cause], {
    document: qualifier ? `${noun} (${qualifier})` : noun,
    date: formatLongDate(date, today),
  });
}

/** Shows nothing without warnings: the app never says that the hunter is legal. */
export function DocumentWarningBanners({hunt}: {hunt: Hunt}): ReactElement[] {
  const {formatMessage} = useIntl();
  const today = useAppSelector(selectToday);
  const {warnings, openFix} = useDocumentWarnings(hunt);
  const firstError = warnings.find(({cause}) => cause !== 'regionMissing');
  const errorTitle = formatMessage(
    toCalendarDate(hunt.startsAt) === today
      ? messages.warningsTitleToday
      : messages.warningsTitle,
  );

  return warnings.map((warning, index) => {
    const isPrompt = warning.cause === 'regionMissing';
    const title = warning === firstError ? errorTitle : undefined;
    return (
      <Banner
        key={index}
        tone={isPrompt ? 'warning' : 'error'}
        icon={isPrompt ? 'question-circle-filled' : undefined}
        title={isPrompt ? formatMessage(messages.regionMissingTitle) : title}
        message={describeWarning(warning, today)}
        onPress={() => openFix(warning)}
      />
    );
  });
}
