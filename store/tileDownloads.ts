import type {TileArea} from '../domain/geo/tileArea';
import type {TileRegion} from '../domain/geo/tiles';
import {createId} from '../persistence/ids';
import {downloadTiles} from '../persistence/tiles/downloadTiles';
import {
  removeTileArea,
  saveTileArea,
} from '../persistence/tiles/tileAreaStorage';
import {getTileFailure} from '../persistence/tiles/TileDownloadError';
import {getAreaDirectory} from '../persistence/tiles/tilePaths';
import type {AppThunk} from './thunk';
import {
  discardTileAreas,
  getTileRuntime,
  selectReadyArea,
  selectUnfinishedArea,
  setArea,
  setPercent,
} from './tileAreas';

/** Never rejects: the outcome is the area's state. */
function runDownload(
  startedArea: TileArea,
  urlTemplate: string,
  signal: AbortSignal,
): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const {clock, fileSystem, httpClient, network} = dependencies;
    const {limitRequests} = getTileRuntime(dependencies);
    let area = startedArea;
    try {
      const sizeBytes = await downloadTiles(
        {
          fileSystem,
          httpClient,
          network,
          limitRequests,
          signal,
          urlTemplate,
          onProgress({percent, sizeBytes: countedBytes}) {
            // A retry counts the stored tiles again, from zero.
            area = {...area, sizeBytes: Math.max(area.sizeBytes, countedBytes)};
            dispatch(setPercent({id: area.id, percent}));
            return saveTileArea(dependencies, area);
          },
        },
        area,
      );
      area = {...area, state: 'ready', sizeBytes, downloadedAt: clock.now()};
      await saveTileArea(dependencies, area);
    } catch (error) {
      const failure = getTileFailure(error);
      area = {...area, state: 'failed', failure, downloadedAt: null};
      await saveTileArea(dependencies, area).catch(() => {
        // The entry remains `downloading`, which loads as `failed`.
      });
    }

    const previousArea = selectReadyArea(getState(), area.groundId);
    dispatch(setArea(area));
    if (previousArea && area.state === 'ready') {
      await removeTileArea(dependencies, previousArea.id).catch(() => {
        // loadTileAreas keeps only the newer area.
      });
    }
  };
}

/** For a caller that is inside `runExclusive`. Resolves once it has begun. */
function beginDownload(
  draft: Omit<TileArea, 'state' | 'failure' | 'downloadedAt'>,
): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const {tileUrlTemplate} = dependencies.buildSettings;
    if (tileUrlTemplate === null) {
      throw new Error('buildSettings.tileUrlTemplate is null');
    }
    const area: TileArea = {
      ...draft,
      state: 'downloading',
      failure: null,
      downloadedAt: null,
    };
    await saveTileArea(dependencies, area);
    dispatch(setPercent({id: area.id, percent: 0}));
    dispatch(setArea(area));

    const {stopFunctions} = getTileRuntime(dependencies);
    const controller = new AbortController();
    const completion = dispatch(
      runDownload(area, tileUrlTemplate, controller.signal),
    ).then(() => {
      stopFunctions.delete(area.id);
    });
    stopFunctions.set(area.id, () => {
      controller.abort();
      return completion;
    });
  };
}

/** Replaces the ground's unfinished area. Its ready area stays until this one is ready. */
export function startTileDownload(
  groundId: string,
  region: TileRegion,
): AppThunk {
  return (dispatch, _getState, dependencies) =>
    getTileRuntime(dependencies).runExclusive(async () => {
      await dispatch(
        discardTileAreas(
          area => area.groundId === groundId && area.state !== 'ready',
        ),
      );
      const id = createId(dependencies.crypto);
      await dispatch(beginDownload({...region, id, groundId, sizeBytes: 0}));
    });
}

/** Fetches only the missing tiles. An area that was too large loses its top zoom. */
export function retryTileDownload(groundId: string): AppThunk {
  return (dispatch, getState, dependencies) =>
    getTileRuntime(dependencies).runExclusive(async () => {
      const area = selectUnfinishedArea(getState(), groundId);
      if (area?.state !== 'failed') {
        return;
      }
      if (area.failure === 'tooLarge' && area.maxZoom > area.minZoom) {
        await dependencies.fileSystem.files.remove(
          `${getAreaDirectory(area.id)}/${area.maxZoom}`,
        );
        await dispatch(
          beginDownload({...area, maxZoom: area.maxZoom - 1, sizeBytes: 0}),
        );
      } else {
        await dispatch(beginDownload(area));
      }
    });
}
