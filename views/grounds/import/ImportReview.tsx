import {type ReactElement, useMemo, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Header} from '../../../components/Header';
import {ListRow} from '../../../components/ListRow';
import type {MapController} from '../../../components/map/useMapCamera';
import {Screen} from '../../../components/Screen';
import {SelectionMark} from '../../../components/SelectionMark';
import {MAX_STAND_COUNT} from '../../../domain/geo/GroundFileError';
import {getBoundingBox} from '../../../domain/geo/measurements';
import {
  type BoundaryCandidate,
  getCandidateHectares,
  getDefaultChoice,
  getResultingStands,
  type ImportPreview,
} from '../../../domain/grounds/groundImport';
import {joinDetails} from '../../../i18n/text';
import type {GeometryEditorProps} from '../GeometryCard';
import {describeArea, formatHectares} from '../groundText';
import {MapAndList} from '../MapAndList';
import {importMessages, messages} from '../messages';
import {CandidateMap} from './CandidateMap';
import {ImportOptions} from './ImportOptions';
import {useSubmitImport} from './useSubmitImport';

interface Props extends GeometryEditorProps {
  preview: ImportPreview;
}

export function ImportReview({preview, ...editorProps}: Props): ReactElement {
  const {ground} = editorProps;
  const {formatMessage} = useIntl();
  const mapRef = useRef<MapController>(null);
  const submission = useSubmitImport(editorProps, preview);
  const [choice, setChoice] = useState(() => getDefaultChoice(preview));
  const {candidateIndexes, includesStands, keepsStands} = choice;
  const stands = useMemo(
    () =>
      getResultingStands(ground.stands, preview.stands, {
        includesStands,
        keepsStands,
      }),
    [ground.stands, preview.stands, includesStands, keepsStands],
  );
  const hasCandidates = candidateIndexes.size > 0;
  const hasChoice = hasCandidates || includesStands;
  const hasTooManyStands = stands.length > MAX_STAND_COUNT;
  const keptBoundary =
    choice.keepsBoundary || !hasCandidates ? ground.boundary : null;

  function toggleCandidate(index: number): void {
    const indexes = new Set(candidateIndexes);
    if (!indexes.delete(index)) {
      indexes.add(index);
    }
    setChoice({...choice, candidateIndexes: indexes});
  }

  function describeChoice(): string {
    if (hasTooManyStands) {
      return formatMessage(importMessages.tooManyResultingStands, {
        count: stands.length,
        max: MAX_STAND_COUNT,
      });
    }
    if (!hasChoice) {
      return formatMessage(importMessages.nothingChosen);
    }
    const hectares = getCandidateHectares(
      [...candidateIndexes].map(index => preview.candidates[index]),
    );
    return joinDetails([
      hasCandidates && describeArea(hectares, candidateIndexes.size),
      includesStands &&
        formatMessage(messages.standCount, {count: preview.stands.length}),
    ]);
  }

  function renderCandidate(
    candidate: BoundaryCandidate,
    index: number,
  ): ReactElement {
    const {polygon, outline} = candidate;
    const isSelected = candidateIndexes.has(index);
    const holeCount = polygon.coordinates.length - 1;
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<SelectionMark isSelected={isSelected} />}
        title={formatMessage(importMessages.candidate, {number: index + 1})}
        subtitle={
          holeCount > 0
            ? formatMessage(importMessages.holeCount, {count: holeCount})
            : null
        }
        value={formatHectares(getCandidateHectares([candidate]))}
        trailing={null}
        onPress={() => {
          toggleCandidate(index);
          const bounds = getBoundingBox(outline);
          if (bounds && !isSelected) {
            mapRef.current?.fitBounds(bounds);
          }
        }}
      />
    );
  }

  const footer = (
    <>
      <AppText
        aria-live="polite"
        variant="detailStrong"
        color={hasTooManyStands ? 'error' : 'text'}
        isCentered>
        {describeChoice()}
      </AppText>
      <Button
        label={formatMessage(importMessages.submit)}
        isDisabled={!hasChoice || hasTooManyStands}
        isLoading={submission.isRunning}
        onPress={() => submission.run(choice)}
      />
    </>
  );
  return (
    <Screen
      header={
        <Header variant="close" title={formatMessage(importMessages.title)} />
      }
      footer={footer}
      isScrollable={false}>
      <MapAndList
        map={
          <CandidateMap
            mapRef={mapRef}
            ground={{id: ground.id, boundary: keptBoundary, stands}}
            preview={preview}
            selectedIndexes={candidateIndexes}
            onCandidatePress={toggleCandidate}
          />
        }
        items={preview.candidates}
        renderRow={renderCandidate}
        ListHeaderComponent={
          <ImportOptions
            current={ground}
            preview={preview}
            choice={choice}
            onChange={changes => setChoice({...choice, ...changes})}
          />
        }
      />
    </Screen>
  );
}
