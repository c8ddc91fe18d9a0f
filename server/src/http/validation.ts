import {StandardSchemaValidationPipe} from '@nestjs/common';
import {z} from 'zod';
import {ApiError, type ErrorCode} from './api-error.js';

/**
 * PostgreSQL returns UUIDs in lower case. A record's id is authenticated data,
 * so one accepted in upper case would fail to decrypt after a pull.
 */
export const uuidSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, {
    error: 'must be a lower-case UUID',
  })
  .meta({format: 'uuid'});

/**
 * Refuses a string or array longer than `maxLength` with its own error code,
 * before `schema` spends time on its contents.
 */
export function withLengthLimit<Value extends string | unknown[]>(
  schema: z.ZodType<Value>,
  maxLength: number,
  errorCode: ErrorCode,
): z.ZodType<Value> {
  return z.preprocess((value, context) => {
    const hasLength = typeof value === 'string' || Array.isArray(value);
    if (hasLength && value.length > maxLength) {
      context.addIssue({
        code: 'custom',
        message: `length ${value.length} exceeds the limit of ${maxLength}`,
        params: {errorCode},
      });
    }
    return value;
  }, schema);
}

function toApiError({path, message, ...issue}: z.core.$ZodIssue): ApiError {
  const limitCode = issue.code === 'custom' && issue.params?.errorCode;
  return new ApiError(
    limitCode || 'invalid_request',
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
}

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: ([issue]) => toApiError(issue as z.core.$ZodIssue),
});
