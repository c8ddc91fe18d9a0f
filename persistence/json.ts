/** Returns null when `text` is null or is not JSON. */
export function parseJson<Value>(text: string | null): Value | null {
  try {
    return text === null ? null : JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns null when `text` is not a JSON array. */
export function parseIdList(text: string | null): string[] | null {
  const ids = parseJson<string[]>(text);
  return Array.isArray(ids) ? ids : null;
}
