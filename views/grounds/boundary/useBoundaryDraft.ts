import {useMemo, useState} from 'react';
import type {Boundary, LatLng} from '../../../domain/geo/coordinates';
import {
  type BoundaryDraft,
  createDraft,
  getIncompleteRings,
  getVertices,
  toBoundary,
  type Vertex,
} from '../../../domain/grounds/boundaryDraft';
import {hasCrossingEdges} from '../../../domain/grounds/edges';

export interface BoundaryEditor {
  draft: BoundaryDraft;
  boundary: Boundary | null;
  vertices: Vertex[];
  incompleteRings: LatLng[][];
  hasCrossing: boolean;
  /** An index of `vertices`. */
  selectedIndex: number | null;
  selectedVertex: Vertex | null;
  hasChanges: boolean;
  selectVertex(index: number | null): void;
  /** Adds an undo step and clears the selection. */
  applyDraft(draft: BoundaryDraft): void;
  undoChange(): void;
}

export function useBoundaryDraft(initial: Boundary | null): BoundaryEditor {
  const [history, setHistory] = useState(() => [createDraft(initial)]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const draft = history[history.length - 1];
  const derived = useMemo(
    () => ({
      boundary: toBoundary(draft),
      vertices: getVertices(draft),
      incompleteRings: getIncompleteRings(draft),
      hasCrossing: draft.some(ring => hasCrossingEdges(ring.positions)),
    }),
    [draft],
  );

  return {
    ...derived,
    draft,
    selectedIndex,
    selectedVertex:
      selectedIndex === null ? null : derived.vertices[selectedIndex],
    hasChanges: history.length > 1,
    selectVertex: setSelectedIndex,
    applyDraft(nextDraft) {
      setHistory(previous => [...previous, nextDraft]);
      setSelectedIndex(null);
    },
    undoChange() {
      setHistory(previous =>
        previous.length > 1 ? previous.slice(0, -1) : previous,
      );
      setSelectedIndex(null);
    },
  };
}
