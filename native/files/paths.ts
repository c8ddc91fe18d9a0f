const LAUNCH_PREFIX = `${Date.now()}-`;
let fileCount = 0;

export function createUniqueFileName(extension: string): string {
  fileCount += 1;
  return `${LAUNCH_PREFIX}${fileCount}.${extension}`;
}

/** True for a name that `createUniqueFileName` returned in this process. */
export function isFromCurrentLaunch(fileName: string): boolean {
  return fileName.startsWith(LAUNCH_PREFIX);
}

export function toFileUrl(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function toAbsolutePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.replace(/^file:\/\//, ''));
}
