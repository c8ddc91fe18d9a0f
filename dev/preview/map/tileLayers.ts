import {type Coords, type DoneCallback, GridLayer, tileLayer} from 'leaflet';
import type {StoredTiles} from '../../../services/map';
import type {FileStore} from '../../../services/storage';

export const MAX_ZOOM = 19;

class StoredTileLayer extends GridLayer {
  private readonly files: FileStore;
  private readonly directory: string;

  constructor(files: FileStore, {directory, minZoom, maxZoom}: StoredTiles) {
    super({minZoom, maxNativeZoom: maxZoom, maxZoom: MAX_ZOOM});
    this.files = files;
    this.directory = directory;
  }

  protected createTile({z, x, y}: Coords, done: DoneCallback): HTMLElement {
    const image = document.createElement('img');
    image.alt = '';
    image.onload = () => {
      URL.revokeObjectURL(image.src);
      done(undefined, image);
    };
    this.files.read(`${this.directory}/${z}/${x}/${y}`).then(
      bytes => {
        image.src = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      },
      error => done(error, image),
    );
    return image;
  }
}

export function createStoredLayer(
  files: FileStore,
  storedTiles: StoredTiles,
): GridLayer {
  return new StoredTileLayer(files, storedTiles);
}

/** Stands in for the provider's online map. */
export function createOnlineLayer(): GridLayer {
  return tileLayer('/tiles/{z}/{x}/{y}.png', {maxZoom: MAX_ZOOM});
}
