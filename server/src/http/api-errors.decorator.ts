import {applyDecorators} from '@nestjs/common';
import {ApiResponse} from '@nestjs/swagger';
import {
  errorResponseSchema,
  STATUS_BY_ERROR_CODE,
  type ErrorCode,
} from './api-error.js';

/** Documents error responses: one entry per status, which lists its codes. */
export function ApiErrors(
  ...codes: ErrorCode[]
): MethodDecorator & ClassDecorator {
  const statuses = new Set(codes.map(code => STATUS_BY_ERROR_CODE[code]));
  return applyDecorators(
    ...[...statuses].map(status =>
      ApiResponse({
        status,
        standardSchema: errorResponseSchema,
        description: codes
          .filter(code => STATUS_BY_ERROR_CODE[code] === status)
          .map(code => `\`${code}\``)
          .join(', '),
      }),
    ),
  );
}
