import type {ComponentProps, ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useHasLargeText} from '../../../helpers/useHasLargeText';
import {removeVertex} from '../../../domain/grounds/boundaryDraft';
import {boundaryMessages, messages} from '../messages';
import type {BoundaryEditor} from './useBoundaryDraft';

/** With large text it is only an icon, because a second row would cover the map. */
function SecondaryButton(
  props: ComponentProps<typeof Button> & {icon: IconName},
): ReactElement {
  const {icon, label, variant, isDisabled, onPress} = props;
  const tone = variant === 'destructive' ? 'error' : 'primary';
  return useHasLargeText() ? (
    <IconButton
      icon={icon}
      label={label}
      color={tone}
      background={`${tone}Container`}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  ) : (
    <Button {...props} style={styles.action} />
  );
}

interface Props {
  editor: BoundaryEditor;
  onFinish(): void;
}

export function BoundaryActions({editor, onFinish}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {draft, selectedVertex} = editor;
  return selectedVertex ? (
    <View style={styles.actions}>
      <SecondaryButton
        variant="destructive"
        icon="delete"
        label={formatMessage(boundaryMessages.removeVertex)}
        onPress={() => editor.applyDraft(removeVertex(draft, selectedVertex))}
      />
      <Button
        variant="tonal"
        label={formatMessage(boundaryMessages.deselect)}
        onPress={() => editor.selectVertex(null)}
        style={styles.action}
      />
    </View>
  ) : (
    <View style={styles.actions}>
      <SecondaryButton
        variant="tonal"
        icon="rollback"
        label={formatMessage(boundaryMessages.undo)}
        isDisabled={!editor.hasChanges}
        onPress={editor.undoChange}
      />
      <Button
        label={formatMessage(messages.done)}
        isDisabled={editor.incompleteRings.length > 0}
        onPress={onFinish}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  action: {flexGrow: 1},
});
