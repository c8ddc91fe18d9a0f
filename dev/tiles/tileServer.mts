import type {Connect, Plugin} from 'vite';
import {renderTile} from './renderTile.mts';

const TILE_PATH_PATTERN = /^\/(\d{1,2})\/(\d+)\/(\d+)\.png$/;

const serveTile: Connect.NextHandleFunction = (request, response) => {
  const match = TILE_PATH_PATTERN.exec(request.url ?? '');
  if (!match) {
    response.writeHead(404).end();
    return;
  }
  const [z, x, y] = match.slice(1).map(Number);
  response
    .writeHead(200, {
      'Content-Type': 'image/png',
      'Cache-Control': 'max-age=3600',
    })
    .end(renderTile({z, x, y}));
};

/** Serves generated terrain at `/tiles/{z}/{x}/{y}.png`. */
export function createTileServerPlugin(): Plugin {
  return {
    name: 'morral:tile-server',
    configureServer({middlewares}) {
      middlewares.use('/tiles', serveTile);
    },
    configurePreviewServer({middlewares}) {
      middlewares.use('/tiles', serveTile);
    },
  };
}
