import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {useTheme} from '../../helpers/styles';
import {commonMessages} from '../../i18n/commonMessages';
import type {ArchiveProgress} from '../../persistence/archive/task';
import {ArchiveScreen} from './ArchiveScreen';
import {messages} from './messages';

interface Props {
  title: string;
  /** Shown until the task reports progress. */
  initialStage: 'preparing' | 'opening';
  progress: ArchiveProgress | null;
  onCancel(): void;
}

export function TaskProgress({
  title,
  initialStage,
  progress,
  onCancel,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const [isCancelling, setIsCancelling] = useState(false);
  const label = formatMessage(messages[progress?.stage ?? initialStage]);

  function cancelTask(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <ArchiveScreen title={title}>
      <EmptyState
        icon="file-zip"
        title={label}
        message={formatMessage(messages.keepOpen)}>
        {progress && progress.totalCount > 0 ? (
          <>
            <ProgressBar label={label} {...progress} />
            <AppText variant="detail" color="textSecondary" isCentered>
              {formatMessage(messages.photoProgress, {
                position: Math.min(
                  progress.completedCount + 1,
                  progress.totalCount,
                ),
                count: progress.totalCount,
              })}
            </AppText>
          </>
        ) : (
          <ActivityIndicator
            aria-label={label}
            size="large"
            color={colors.primary}
          />
        )}
        {/* Not in the footer, where a double tap on the start button would land. */}
        <Button
          variant="secondary"
          label={formatMessage(commonMessages.cancel)}
          isLoading={isCancelling}
          onPress={cancelTask}
        />
      </EmptyState>
    </ArchiveScreen>
  );
}
