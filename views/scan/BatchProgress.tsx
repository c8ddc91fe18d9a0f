import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {useTheme} from '../../helpers/styles';
import {SCREEN_MARGIN} from '../../helpers/theme';
import type {BatchOptions} from '../../store/scan';
import {messages} from './messages';

interface Props<Result> {
  /** Read by screen readers. */
  label: string;
  totalCount: number;
  /** Called once, on mount. It reports failures in its result. */
  runBatch(options: BatchOptions): Promise<Result>;
  onComplete(result: Result): void;
}

/** Runs a batch and shows its progress. Unmounting aborts it and drops its result. */
export function BatchProgress<Result>({
  label,
  totalCount,
  runBatch,
  onComplete,
}: Props<Result>): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const [completedCount, setCompletedCount] = useState(0);
  const startBatch = useEffectEvent(runBatch);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    startBatch({signal, onProgress: setCompletedCount}).then(result => {
      if (!signal.aborted) {
        handleComplete(result);
      }
    });
    return () => controller.abort();
  }, []);

  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.primary}
      />
      {totalCount > 1 && (
        <>
          <ProgressBar
            label={label}
            completedCount={completedCount}
            totalCount={totalCount}
          />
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
