import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {FREE_DOCUMENT_LIMIT} from '../../domain/plans/plan';
import {useNavigation} from '../../helpers/navigation';
import {commonMessages} from '../../i18n/commonMessages';
import {getPlanName} from '../../i18n/plans';
import {useServices} from '../../services/context';
import {useAppSelector} from '../../store/hooks';
import {selectPlan} from '../../store/plan';
import {AccountSection} from '../account/AccountSection';
import {deleteDataScreen} from '../account/screens';
import {exportScreen, importScreen} from '../archive/screens';
import {messages as legalMessages} from '../legal/messages';
import {licenceListScreen, privacyPolicyScreen} from '../legal/screens';
import {paywallScreen} from '../paywall/screens';
import {messages} from './messages';
import {PhoneSettings} from './PhoneSettings';

export function Settings(): ReactElement {
  const {formatMessage} = useIntl();
  const {system} = useServices();
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  return (
    <Screen
      header={<Header variant="tab" title={formatMessage(messages.title)} />}>
      <SectionTitle>{formatMessage(messages.accountSection)}</SectionTitle>
      <AccountSection />
      <Card>
        <ListRow
          icon="star"
          title={getPlanName(plan)}
          subtitle={formatMessage(
            plan === 'free' ? messages.freePlanDetail : messages.paidPlanDetail,
            {limit: FREE_DOCUMENT_LIMIT},
          )}
          onPress={() => navigation.open(paywallScreen)}
        />
      </Card>

      <SectionTitle>{formatMessage(messages.phoneSection)}</SectionTitle>
      <PhoneSettings />

      <SectionTitle>{formatMessage(messages.dataSection)}</SectionTitle>
      <Card>
        <ListRow
          icon="export"
          title={formatMessage(messages.export)}
          onPress={() => navigation.open(exportScreen)}
        />
        <ListRow
          icon="import"
          title={formatMessage(messages.import)}
          onPress={() => navigation.open(importScreen)}
        />
        <ListRow
          icon="delete"
          title={formatMessage(messages.deleteAll)}
          isDestructive
          onPress={() => navigation.open(deleteDataScreen)}
        />
      </Card>

      <SectionTitle>{formatMessage(messages.aboutSection)}</SectionTitle>
      <Banner
        tone="primary"
        message={formatMessage(commonMessages.originalsNotice)}
      />
      <Card>
        <ListRow
          icon="safety"
          title={formatMessage(legalMessages.privacyPolicy)}
          onPress={() => navigation.open(privacyPolicyScreen)}
        />
        <ListRow
          icon="code"
          title={formatMessage(legalMessages.licences)}
          onPress={() => navigation.open(licenceListScreen)}
        />
      </Card>
      <AppText variant="detail" color="textSecondary" isCentered>
        {formatMessage(messages.version, {version: system.appVersion})}
      </AppText>
    </Screen>
  );
}
