/** Resolves once the current state is on screen, so blocking work can start. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => {
    // The first callback runs before its frame is drawn.
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
