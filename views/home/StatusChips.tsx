import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TONE_ICONS} from '../../components/Badge';
import {DOCUMENT_STATUS_TONES} from '../../components/documentAppearance';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {
  filterByStatusGroup,
  type StatusGroup,
} from '../../domain/documents/summary';
import {useNavigation} from '../../helpers/navigation';
import {useTheme} from '../../helpers/styles';
import {CARD_RADIUS} from '../../helpers/theme';
import {useIsCompact} from '../../helpers/useIsCompact';
import {selectDocuments} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {documentsByStatusScreen} from '../documents/screens';
import {messages} from './messages';

function StatusChip({status}: {status: StatusGroup}): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const documents = useAppSelector(selectDocuments);
  const today = useAppSelector(selectToday);
  const count = filterByStatusGroup(documents, status, today).length;
  const tone = DOCUMENT_STATUS_TONES[status];
  const label = formatMessage(messages[status], {count});
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={() => navigation.open(documentsByStatusScreen, {status})}
      style={[
        styles.chip,
        isCompact && styles.compactChip,
        {backgroundColor: colors[`${tone}Container`]},
      ]}>
      <View style={styles.countRow}>
        <AppText variant="display" color={tone} style={styles.count}>
          {count}
        </AppText>
        <Icon name={TONE_ICONS[tone]} size={20} color={tone} />
      </View>
      <AppText
        variant={isCompact ? 'captionBold' : 'detailStrong'}
        color={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function StatusChips(): ReactElement {
  return (
    <View style={styles.row}>
      <StatusChip status="valid" />
      <StatusChip status="expiring" />
      <StatusChip status="expired" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {
    flexGrow: 1,
    flexBasis: 0,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  // Sized by their text, so that large text wraps them onto more rows.
  compactChip: {flexBasis: 'auto', paddingHorizontal: 10},
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  count: {fontSize: 26, lineHeight: 31},
});
