/** A nitro-image Image that appends each call, its own included, to `calls`. */
export function createMockImage(calls: string[], width, height) {
  function derive(call, newWidth, newHeight) {
    calls.push(call);
    return Promise.resolve(createMockImage(calls, newWidth, newHeight));
  }
  return {
    width,
    height,
    cropAsync: (startX, startY, endX, endY) =>
      derive(
        `crop ${startX},${startY},${endX},${endY}`,
        endX - startX,
        endY - startY,
      ),
    resizeAsync: (newWidth, newHeight) =>
      derive(`resize ${newWidth}x${newHeight}`, newWidth, newHeight),
    rotateAsync: degrees => derive(`rotate ${degrees}`, height, width),
    async toEncodedImageDataAsync(format, quality) {
      calls.push(`encode ${format} ${quality}`);
      return {buffer: Uint8Array.of(1).buffer, width, height};
    },
    dispose: () => calls.push('dispose'),
  };
}
