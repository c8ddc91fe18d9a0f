import {createSelector} from '@reduxjs/toolkit';
import type {Document} from '../domain/documents/document';
import {sortDocuments} from '../domain/documents/order';
import {AppError} from '../domain/errors';
import {canAddDocument, FREE_DOCUMENT_LIMIT} from '../domain/plans/plan';
import type {Draft} from '../domain/records';
import {selectPlan} from './plan';
import {createRecordsReducer, saveRecord} from './records';
import type {RootState} from './store';
import type {AppThunk} from './thunk';
import {selectToday} from './time';

export const documentsReducer = createRecordsReducer('document');

/** In the order that lists and Inspection show them. */
export const selectDocuments = createSelector(
  [(state: RootState) => state.documents.entities, selectToday],
  (entities, today): Document[] =>
    sortDocuments(Object.values(entities), today),
);

export function selectDocument(
  state: RootState,
  id: string,
): Document | undefined {
  return state.documents.entities[id];
}

export function selectDocumentCount(state: RootState): number {
  return state.documents.ids.length;
}

export function selectCanAddDocument(state: RootState): boolean {
  return canAddDocument(selectPlan(state), selectDocumentCount(state));
}

/** Every screen saves documents through here, which enforces the plan's limit. */
export function saveDocument(draft: Draft<Document>): AppThunk {
  return async (dispatch, getState) => {
    const isNew = selectDocument(getState(), draft.id) === undefined;
    if (isNew && !selectCanAddDocument(getState())) {
      throw new AppError(
        'documentLimitReached',
        `documentCount ${selectDocumentCount(
          getState(),
        )} has reached FREE_DOCUMENT_LIMIT ${FREE_DOCUMENT_LIMIT}`,
      );
    }
    await dispatch(saveRecord(draft));
  };
}
