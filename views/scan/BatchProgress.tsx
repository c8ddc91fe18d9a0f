import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {useTheme} from '../../helpers/styles';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {messages} from './messages';

interface Props {
  /** Read by screen readers. */
  label: string;
  completedCount: number;
  totalCount: number;
}

/** A spinner, with a bar and a position when there are several items. */
export function BatchProgress(props: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const {label, completedCount, totalCount} = props;
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.primary}
      />
      {totalCount > 1 && (
        <>
          <ProgressBar {...props} />
          <AppText variant="detail" color="textSecondary" isCentered>
            {formatMessage(messages.progress, {
              position: Math.min(completedCount + 1, totalCount),
              count: totalCount,
            })}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 20},
});
