import {Platform} from 'react-native';
import {toCalendarDate} from '../domain/calendarDate';
import {hasErrorCode} from '../domain/errors';
import type {AppRecord} from '../domain/records';
import {getDocumentName} from '../i18n/documents';
import {joinDetails} from '../i18n/text';
import {ArchiveError} from '../persistence/archive/ArchiveError';
import {
  assertWithinLimits,
  exportArchive,
  type ExportResult,
  removeExport,
} from '../persistence/archive/exportArchive';
import {MAX_IMPORT_BYTES} from '../persistence/archive/format';
import {
  importArchive,
  type ImportResult,
} from '../persistence/archive/importArchive';
import {type ExportPlan, planExport} from '../persistence/archive/planExport';
import type {TaskControl} from '../persistence/archive/task';
import {selectHunt} from './hunts';
import type {RootState} from './store';
import type {AppThunk} from './thunk';

// Only the archive screens import this module, which keeps it out of launch.

function getRecordName(state: RootState, record: AppRecord): string {
  switch (record.recordKind) {
    case 'document':
      return getDocumentName(record);
    case 'hunt':
      return joinDetails([toCalendarDate(record.startsAt), record.title]);
    case 'dayReport': {
      const hunt = selectHunt(state, record.huntId);
      return hunt
        ? getRecordName(state, hunt)
        : toCalendarDate(record.updatedAt);
    }
    case 'ground':
      return record.name;
  }
}

/** Rejects with ArchiveError `tooLargeToExport`. */
export function loadExportPlan(): AppThunk<Promise<ExportPlan>> {
  return async (_dispatch, getState, dependencies) => {
    const plan = await planExport(dependencies, record =>
      getRecordName(getState(), record),
    );
    assertWithinLimits(plan);
    return plan;
  };
}

/** Plans again, because sync may have changed the records since the preview. */
export function createExport(
  control: TaskControl,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, _getState, dependencies) =>
    exportArchive(dependencies, await dispatch(loadExportPlan()), control);
}

/** Resolves false when the user dismisses the share sheet. */
export function shareExport({path}: ExportResult): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {system}) =>
    system.shareFile(path, 'application/zip');
}

/**
 * On Android, the app that received the file may still be reading it, so a
 * shared export stays until the next launch or export.
 */
export function discardExport({wasShared}: {wasShared: boolean}): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    if (!wasShared || Platform.OS !== 'android') {
      await removeExport(dependencies);
    }
  };
}

/** Resolves null when the user picks no file. The plan's limit does not apply. */
export function importPickedArchive(
  control: TaskControl,
): AppThunk<Promise<ImportResult | null>> {
  return async (_dispatch, _getState, dependencies) => {
    const {fileSystem, pickers} = dependencies;
    const file = await pickers.pickFile(MAX_IMPORT_BYTES).catch(error => {
      throw hasErrorCode(error, 'fileTooLarge')
        ? new ArchiveError('tooLargeToImport', error.message)
        : error;
    });
    if (!file) {
      return null;
    }
    try {
      return await importArchive(dependencies, file, control);
    } finally {
      await fileSystem.temporaryFiles.remove(file.path).catch(() => {
        // The next launch clears every temporary file.
      });
    }
  };
}
