import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useLeaveGuard} from '../../../components/forms/useLeaveGuard';
import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {menuSheet} from '../../../components/screens';
import type {MenuItem} from '../../../components/sheets/MenuSheet';
import {removeRing, startPart} from '../../../domain/grounds/boundaryDraft';
import {useNavigation} from '../../../helpers/navigation';
import type {GeometryEditorProps} from '../GeometryCard';
import {boundaryMessages} from '../messages';
import {BoundaryActions} from './BoundaryActions';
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
  const {draft, vertices, selectedVertex, applyDraft} = editor;

  function openMenu(): void {
    const items: MenuItem[] = [];
    const removalProps = {
      detail: formatMessage(boundaryMessages.undoable),
      isDestructive: true,
    };
    if (editor.incompleteRings.length === 0) {
      items.push({
        icon: 'plus',
        label: formatMessage(boundaryMessages.addPart),
        detail: formatMessage(boundaryMessages.addPartDetail),
        onPress: () => applyDraft(startPart(draft)),
      });
    }
    if (selectedVertex && draft.length > 1) {
      items.push({
        ...removalProps,
        icon: 'minus',
        label: formatMessage(
          draft[selectedVertex.ringIndex].isHole
            ? boundaryMessages.removeHole
            : boundaryMessages.removePart,
        ),
        onPress: () => applyDraft(removeRing(draft, selectedVertex.ringIndex)),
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
      <BoundaryActions editor={editor} onFinish={finishEditing} />
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <BoundaryMap ground={ground} editor={editor} />
    </Screen>
  );
}
