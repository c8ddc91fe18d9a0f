import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useNavigation} from '../../helpers/navigation';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {messages} from './messages';

interface Props {
  /** The day that the renewal starts, formatted. */
  startDateText: string;
  onShowPlans(): void;
  onRenewLater(): void;
}

/** For a renewal that may neither replace its document nor be added beside it. */
export function RenewalLimitSheet({
  startDateText,
  onShowPlans,
  onRenewLater,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <Sheet title={formatMessage(messages.notStartedTitle)}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="textSecondary" style={styles.message}>
          {formatMessage(messages.renewalLimitMessage, {date: startDateText})}
        </AppText>
        <Button
          label={formatMessage(messages.showPlans)}
          onPress={() => navigation.close().then(onShowPlans)}
        />
        <Button
          variant="secondary"
          label={formatMessage(messages.renewLater)}
          onPress={() => navigation.close().then(onRenewLater)}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: SCREEN_MARGIN},
  message: {marginVertical: 4},
});
