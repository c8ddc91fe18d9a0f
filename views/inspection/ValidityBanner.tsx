import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TONE_ICONS} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import type {CalendarDate} from '../../domain/calendarDate';
import type {Document} from '../../domain/documents/document';
import {getDocumentStatus} from '../../domain/documents/status';
import {useTheme} from '../../helpers/styles';
import {SCREEN_MARGIN, type Tone} from '../../helpers/theme';
import {formatNumericDate} from '../../i18n/dates';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {messages} from './messages';

interface Validity {
  tone: Tone;
  messageKey: keyof typeof messages;
  date: CalendarDate | null;
}

function getValidity(document: Document, today: CalendarDate): Validity {
  const {issueDate, expiryDate} = document;
  if (getDocumentStatus(document, today) === 'expired') {
    return {tone: 'error', messageKey: 'expiredOn', date: expiryDate};
  }
  if (issueDate !== null && issueDate > today) {
    return {tone: 'warning', messageKey: 'validFrom', date: issueDate};
  }
  return {
    tone: 'success',
    messageKey: expiryDate ? 'validUntil' : 'noExpiry',
    date: expiryDate,
  };
}

export function ValidityBanner({document}: {document: Document}): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const {tone, messageKey, date} = getValidity(
    document,
    useAppSelector(selectToday),
  );
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: colors[tone]}]}>
      <Icon name={TONE_ICONS[tone]} size={22} color="white" />
      <AppText
        variant="bodyBold"
        color="white"
        maxFontSizeMultiplier={1.4}
        style={styles.text}>
        {formatMessage(messages[messageKey], {
          date: date && formatNumericDate(date),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  text: {flexShrink: 1, fontSize: 19, lineHeight: 24},
});
