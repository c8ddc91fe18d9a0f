import type {RenderedApp} from './renderApp';

/** Sends the app to the background, and brings it back after `durationMs`. */
export async function leaveAppFor(app: RenderedApp, durationMs: number) {
  await app.run(() => app.services.appState.setStatus('background'));
  app.services.clock.advance(durationMs);
  await app.run(() => app.services.appState.setStatus('active'));
}
