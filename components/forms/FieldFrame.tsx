import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {messages} from '../messages';

export interface FieldFrameProps {
  label: string;
  /** Marks a value that text recognition filled in. */
  needsReview?: boolean;
  hint?: string;
  /** Shown like an error, but does not block saving. */
  warning?: string;
  error?: string;
}

/** The label above a control, and its error, warning or hint below. */
export function FieldFrame({
  label,
  needsReview,
  hint,
  warning,
  error,
  children,
}: FieldFrameProps & {children: ReactNode}): ReactElement {
  const {formatMessage} = useIntl();
  const note = error ?? warning ?? hint;
  const nonErrorColor = warning ? 'warning' : 'textSecondary';
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="detailStrong" style={styles.label}>
          {label}
        </AppText>
        {needsReview && (
          <Badge
            tone="warning"
            icon={null}
            label={formatMessage(messages.review)}
          />
        )}
      </View>
      {children}
      {note && (
        <AppText
          aria-live="polite"
          variant="detail"
          color={error ? 'error' : nonErrorColor}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 4},
  labelRow: {
    minHeight: 25,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  label: {flexShrink: 1},
});
