import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {toCalendarDate} from '../../domain/calendarDate';
import {useNavigation} from '../../helpers/navigation';
import {formatLongDate} from '../../i18n/dates';
import {getPlanName} from '../../i18n/plans';
import {useAppSelector} from '../../store/hooks';
import {selectEntitlement, selectPlan} from '../../store/plan';
import {selectToday} from '../../store/time';
import {messages} from './messages';
import {PaywallLayout} from './PaywallLayout';
import {PlanOffer} from './PlanOffer';

function ActivePlan(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const {plan, expiresAt} = useAppSelector(selectEntitlement);
  const expiryText =
    expiresAt === null
      ? undefined
      : formatMessage(messages.activeUntil, {
          plan,
          date: formatLongDate(toCalendarDate(expiresAt), today),
        });
  return (
    <PaywallLayout
      title={formatMessage(messages.activeTitle)}
      subtitle={getPlanName(plan)}
      footer={
        <Button
          label={formatMessage(messages.continue)}
          onPress={navigation.close}
        />
      }>
      <Banner
        tone="success"
        title={expiryText}
        message={formatMessage(messages.manageInStore)}
      />
    </PaywallLayout>
  );
}

export function Paywall(): ReactElement {
  return useAppSelector(selectPlan) === 'free' ? <PlanOffer /> : <ActivePlan />;
}
