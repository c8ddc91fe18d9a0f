/** Reads a field of a rejection, which on iOS is not always an Error. */
export function getErrorField(
  error: unknown,
  field: 'code' | 'message',
): string {
  return String((error as Record<string, unknown> | null)?.[field] ?? '');
}
