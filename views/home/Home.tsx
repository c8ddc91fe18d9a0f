import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandHeader} from '../../components/BrandHeader';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {toLocalDate} from '../../domain/calendarDate';
import {createUseStyles} from '../../helpers/styles';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {formatInstant} from '../../i18n/dates';
import {capitalize} from '../../i18n/text';
import {selectDocumentCount} from '../../store/documents';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {SyncStatusChip} from '../account/SyncStatusChip';
import {useAddDocument} from '../documents/useAddDocument';
import {NextHuntSection} from '../hunts/NextHuntSection';
import {HomeBanners} from './HomeBanners';
import {InspectionButton} from './InspectionButton';
import {messages} from './messages';
import {PlanCard} from './PlanCard';
import {StatusChips} from './StatusChips';
import {UrgentDocumentCard} from './UrgentDocumentCard';

function FirstDocumentCard(): ReactElement {
  const {formatMessage} = useIntl();
  const addDocument = useAddDocument();
  return (
    <Card>
      <ListRow
        icon="scan"
        title={formatMessage(messages.firstDocumentTitle)}
        subtitle={formatMessage(messages.firstDocumentDetail)}
        onPress={addDocument}
      />
    </Card>
  );
}

export function Home(): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const today = useAppSelector(selectToday);
  const hasDocuments = useAppSelector(selectDocumentCount) > 0;
  return (
    <View style={styles.screen}>
      <BrandHeader>
        <View style={styles.titleRow}>
          <View>
            <AppText role="heading" variant="display" color="onBrand">
              {formatMessage(commonMessages.appName)}
            </AppText>
            <AppText
              variant="detail"
              color="onBrandSecondary"
              maxFontSizeMultiplier={1.2}>
              {capitalize(
                formatInstant(toLocalDate(today), "EEEE, d 'de' MMMM"),
              )}
            </AppText>
          </View>
          <SyncStatusChip />
        </View>
        <InspectionButton />
      </BrandHeader>
      <ScrollView contentContainerStyle={styles.content}>
        <HomeBanners />
        {hasDocuments ? <StatusChips /> : <FirstDocumentCard />}
        <UrgentDocumentCard />
        <NextHuntSection />
        <PlanCard />
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  content: {
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 14,
    paddingBottom: 24,
  },
}));
