import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useCloseAndRun} from '../../components/sheets/useCloseAndRun';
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
  const closeAndRun = useCloseAndRun();
  return (
    <Sheet title={formatMessage(messages.notStartedTitle)}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="textSecondary" style={styles.message}>
          {formatMessage(messages.renewalLimitMessage, {date: startDateText})}
        </AppText>
        <Button
          label={formatMessage(messages.showPlans)}
          onPress={() => closeAndRun(onShowPlans)}
        />
        <Button
          variant="secondary"
          label={formatMessage(messages.renewLater)}
          onPress={() => closeAndRun(onRenewLater)}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: SCREEN_MARGIN},
  message: {marginVertical: 4},
});
