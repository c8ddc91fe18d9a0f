import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../helpers/styles';
import {commonMessages} from '../i18n/commonMessages';
import {AppText} from './AppText';

export function LoadingState({message}: {message?: string}): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? formatMessage(commonMessages.loading)}
        size="large"
        color={colors.primary}
      />
      {message && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 24,
  },
});
