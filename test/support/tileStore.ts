import {createFakeServices} from '../../dev/fakes/createFakeServices';
import type {TileRegion} from '../../domain/geo/tiles';
import {openStorage} from '../../store/launch';
import {loadRecords, saveRecord, watchStoredRecords} from '../../store/records';
import {createStore} from '../../store/store';
import {selectTileAreas, startTileAreas} from '../../store/tileAreas';
import {startTileDownload} from '../../store/tileDownloads';
import {buildGround} from './builders';
import {serveTiles, type TileResponder} from './tileServer';

export const GROUND = buildGround();

/** 4 tiles at zoom 1 and 16 at zoom 2. */
export const REGION: TileRegion = {
  bbox: [-179, -84, 179, 84],
  minZoom: 1,
  maxZoom: 2,
};

/** Needs fake timers. Runs every pending promise and retry delay. */
export function settleDownloads() {
  return jest.advanceTimersByTimeAsync(20_000);
}

/** A store without screens. Pass an earlier store's `services` to restart it. */
export async function launchTileStore(previousServices?) {
  const {keyValueStorage, secureStorage, fileSystem} = previousServices ?? {};
  const services = createFakeServices(
    previousServices && {keyValueStorage, secureStorage, fileSystem},
  );
  const {dispatch, getState} = createStore(services);
  dispatch(watchStoredRecords());
  await dispatch(openStorage());
  if (!previousServices) {
    await dispatch(saveRecord(GROUND));
  }
  await dispatch(loadRecords('ground'));
  dispatch(startTileAreas());
  await settleDownloads();

  const getAreas = () => selectTileAreas(getState());
  return {
    services,
    dispatch,
    getAreas,
    /** Each area's failure, or else its state. */
    getOutcomes: () => getAreas().map(area => area.failure ?? area.state),
    countStoredTiles: () => services.fileSystem.files.entries.size,
    /** Resolves the requested `z/x/y` paths. */
    async download(respond?: TileResponder, region = REGION) {
      const requestedPaths = serveTiles(services.httpClient, respond);
      await dispatch(startTileDownload(GROUND.id, region));
      await settleDownloads();
      return requestedPaths;
    },
  };
}
