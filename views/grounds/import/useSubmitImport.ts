import {useIntl} from 'react-intl';
import {
  applyImport,
  type ImportChoice,
  type ImportPreview,
} from '../../../domain/grounds/groundImport';
import {useNavigation} from '../../../helpers/navigation';
import {useAction} from '../../../helpers/useAction';
import {useDialogs} from '../../../helpers/useDialogs';
import type {GeometryEditorProps} from '../GeometryCard';
import {importMessages as messages} from '../messages';
import {describeImportError} from './describeImportError';
import {waitForPaint} from './waitForPaint';

/** Asks before replacing anything, then applies the choice and closes the screen. */
export function useSubmitImport(
  {ground, onChange}: GeometryEditorProps,
  preview: ImportPreview,
): ReturnType<typeof useAction<[ImportChoice]>> {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const failedTitle = formatMessage(messages.failedTitle);

  async function confirmReplacement(choice: ImportChoice): Promise<boolean> {
    const count = ground.stands.length;
    const consequences = [
      ground.boundary &&
        choice.candidateIndexes.size > 0 &&
        !choice.keepsBoundary &&
        formatMessage(messages.replaceBoundary),
      count > 0 &&
        choice.includesStands &&
        !choice.keepsStands &&
        formatMessage(messages.replaceStands, {count}),
    ].filter(Boolean);
    return (
      consequences.length === 0 ||
      dialogs.confirm({
        title: formatMessage(messages.replaceTitle),
        message: consequences.join(' '),
        confirmLabel: formatMessage(messages.replace),
        isDestructive: true,
      })
    );
  }

  return useAction(async (choice: ImportChoice) => {
    if (!(await confirmReplacement(choice))) {
      return;
    }
    await waitForPaint();
    try {
      onChange(applyImport(ground, preview, choice));
      await navigation.close();
    } catch (error) {
      dialogs.alert({title: failedTitle, message: describeImportError(error)});
    }
  }, failedTitle);
}
