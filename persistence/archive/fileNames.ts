const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'sin-nombre';

/** Windows refuses these as file names, whatever the extension. */
const RESERVED_STEM_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** ASCII only, because Windows and macOS re-encode other names when they zip. */
function toStem(name: string): string {
  const stem = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z\d]+/gi, '-')
    .replace(/^-/, '')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/-$/, '');
  return stem || FALLBACK_STEM;
}

/**
 * Returns a function that turns any text into a path without an extension.
 * Its results differ even on a file system that ignores case.
 */
export function createPathAllocator(): (
  directory: string,
  name: string,
) => string {
  const usedPaths = new Set<string>();
  const lastSuffixes = new Map<string, number>();
  return (directory, name) => {
    const stem = toStem(name);
    const basePath = `${directory}/${stem}`;
    let suffix = lastSuffixes.get(basePath.toLowerCase()) ?? 1;
    let path = RESERVED_STEM_PATTERN.test(stem) ? `${basePath}-1` : basePath;
    while (usedPaths.has(path.toLowerCase())) {
      suffix += 1;
      path = `${basePath}-${suffix}`;
    }
    lastSuffixes.set(basePath.toLowerCase(), suffix);
    usedPaths.add(path.toLowerCase());
    return path;
  };
}
