import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {useLeaveGuard} from '../../../components/forms/useLeaveGuard';
import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {menuSheet} from '../../../components/screens';
import type {MenuItem} from '../../../components/sheets/MenuSheet';
import {
  removeRing,
  removeVertex,
  startPart,
} from '../../../domain/grounds/boundaryDraft';
import {useNavigation} from '../../../helpers/navigation';
import type {GeometryEditorProps} from '../GeometryCard';
import {boundaryMessages, messages} from '../messages';
import {BoundaryMap} from './BoundaryMap';
import {BoundarySummary} from './BoundarySummary';
import {useBoundaryDraft} from './useBoundaryDraft';

export function BoundaryEdit({
  ground,
  onChange,
}: GeometryEditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const editor = useBoundaryDraft(ground.boundary);
  const leaveScreen = useLeaveGuard(editor.hasChanges);
  const {draft, vertices, selectedIndex, applyDraft} = editor;
  const selected = selectedIndex === null ? null : vertices[selectedIndex];
  const isComplete = editor.incompleteRings.length === 0;

  function openMenu(): void {
    const items: MenuItem[] = [];
    const removalProps = {
      detail: formatMessage(boundaryMessages.undoable),
      isDestructive: true,
    };
    if (isComplete) {
      items.push({
        icon: 'plus',
        label: formatMessage(boundaryMessages.addPart),
        detail: formatMessage(boundaryMessages.addPartDetail),
        onPress: () => applyDraft(startPart(draft)),
      });
    }
    if (selected && draft.length > 1) {
      items.push({
        ...removalProps,
        icon: 'minus',
        label: formatMessage(
          draft[selected.ringIndex].isHole
            ? boundaryMessages.removeHole
            : boundaryMessages.removePart,
        ),
        onPress: () => applyDraft(removeRing(draft, selected.ringIndex)),
      });
    }
    items.push({
      ...removalProps,
      icon: 'delete',
      label: formatMessage(boundaryMessages.clear),
      onPress: () => applyDraft([]),
    });
    navigation.open(menuSheet, {
      title: formatMessage(boundaryMessages.title),
      items,
    });
  }

  function finishEditing(): void {
    if (editor.hasChanges) {
      onChange({boundary: editor.boundary});
    }
    navigation.close();
  }

  const header = (
    <Header
      variant="close"
      title={formatMessage(boundaryMessages.title)}
      onLeave={leaveScreen}
      action={
        vertices.length > 0 && (
          <IconButton
            icon="ellipsis"
            label={formatMessage(boundaryMessages.moreOptions)}
            onPress={openMenu}
          />
        )
      }
    />
  );
  const footer = (
    <>
      <BoundarySummary editor={editor} />
      <View style={styles.actions}>
        {selected ? (
          <>
            <Button
              variant="destructive"
              label={formatMessage(boundaryMessages.removeVertex)}
              onPress={() => applyDraft(removeVertex(draft, selected))}
              style={styles.action}
            />
            <Button
              variant="tonal"
              label={formatMessage(boundaryMessages.deselect)}
              onPress={() => editor.selectVertex(null)}
              style={styles.action}
            />
          </>
        ) : (
          <>
            <Button
              variant="tonal"
              icon="rollback"
              label={formatMessage(boundaryMessages.undo)}
              isDisabled={!editor.hasChanges}
              onPress={editor.undoChange}
              style={styles.action}
            />
            <Button
              label={formatMessage(messages.done)}
              isDisabled={!isComplete}
              onPress={finishEditing}
              style={styles.action}
            />
          </>
        )}
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <BoundaryMap ground={ground} editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1},
});
