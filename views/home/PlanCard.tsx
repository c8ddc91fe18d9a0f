import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {FREE_DOCUMENT_LIMIT} from '../../domain/plans/plan';
import {useNavigation} from '../../helpers/navigation';
import {createUseStyles} from '../../helpers/styles';
import {getPlanName} from '../../i18n/plans';
import {selectDocumentCount} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {selectPlan} from '../../store/plan';
import {paywallScreen} from '../paywall/screens';
import {messages} from './messages';

export function PlanCard(): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  const count = useAppSelector(selectDocumentCount);
  const isFree = plan === 'free';
  return (
    <Card>
      <Touchable
        onPress={() => navigation.open(paywallScreen)}
        style={styles.content}>
        <View style={styles.summary}>
          <AppText variant="bodyStrong">{getPlanName(plan)}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatMessage(
              isFree ? messages.documentsOfLimit : messages.documentCount,
              {count, limit: FREE_DOCUMENT_LIMIT},
            )}
          </AppText>
        </View>
        {isFree && (
          <View style={styles.meter}>
            {Array.from({length: FREE_DOCUMENT_LIMIT}, (_, index) => (
              <View
                key={index}
                style={[styles.segment, index < count && styles.usedSegment]}
              />
            ))}
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  content: {gap: 10, padding: 14},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  meter: {flexDirection: 'row', gap: 4},
  segment: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  usedSegment: {backgroundColor: colors.primary},
}));
