import {
  BadRequestException,
  Catch,
  Logger,
  NotFoundException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import {ThrottlerException} from '@nestjs/throttler';
import type {Response} from 'express';
import {ApiError} from './api-error.js';
import {describeError} from './describe-error.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ThrottlerException) {
    return new ApiError('rate_limited', error.message);
  }
  if (error instanceof NotFoundException) {
    return new ApiError('route_not_found', error.message);
  }
  if (error instanceof BadRequestException) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const body = toApiError(error).toResponse();
    if (body.statusCode >= 500) {
      const stack = error instanceof Error ? error.stack : undefined;
      this.logger.error(describeError(error), stack);
    }
    const response = host.switchToHttp().getResponse<Response>();
    response.locals.errorCode = body.code;
    response.status(body.statusCode).json(body);
  }
}
