/**
 * Describes an error and its causes for the log. It leaves out their other
 * properties, since a PostgreSQL error's `detail` quotes column values.
 */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join(', ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause instanceof Error
    ? `${error.message}: ${describeError(error.cause)}`
    : error.message;
}
