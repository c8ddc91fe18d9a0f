import {promisify} from 'node:util';
import {
  applyDecorators,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import {ApiBody, ApiConsumes} from '@nestjs/swagger';
import express, {type Request, type Response} from 'express';
import type {Observable} from 'rxjs';
import {MAX_REQUEST_BYTES} from '../config/limits.js';
import {ApiError, type ErrorCode} from './api-error.js';
import {ApiErrors} from './api-errors.decorator.js';

export const BINARY_MEDIA_TYPE = 'application/octet-stream';
export const BINARY_SCHEMA = {type: 'string', format: 'binary'} as const;

interface BodyLimit {
  maxBytes: number;
  errorCode: ErrorCode;
}

/**
 * Interceptors run after guards, unlike middleware, so a request that lacks a
 * session or exceeds its rate limit is never buffered.
 */
class BodyParserInterceptor implements NestInterceptor {
  private readonly parseBody: (
    request: Request,
    response: Response,
  ) => Promise<unknown>;

  constructor(
    createParser: typeof express.raw,
    private readonly mediaType: string,
    private readonly limit: BodyLimit,
  ) {
    this.parseBody = promisify(
      createParser({type: mediaType, limit: limit.maxBytes, inflate: false}),
    );
  }

  async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    // `is` returns null, not false, when the request has no body.
    if (request.is(this.mediaType) === false) {
      throw new ApiError(
        'unsupported_media_type',
        `Content-Type must be ${this.mediaType}`,
      );
    }
    try {
      await this.parseBody(request, http.getResponse<Response>());
    } catch (error) {
      throw this.toApiError(error as Error & {status?: number});
    }
    return next.handle();
  }

  private toApiError(error: Error & {status?: number}): ApiError {
    const {errorCode, maxBytes} = this.limit;
    switch (error.status) {
      case 413:
        return new ApiError(errorCode, `body exceeds ${maxBytes} bytes`);
      case 415:
        return new ApiError('unsupported_media_type', error.message);
      default:
        return new ApiError('invalid_request', `body: ${error.message}`);
    }
  }
}

function AcceptsBody(
  createParser: typeof express.raw,
  mediaType: string,
  limit: BodyLimit,
): MethodDecorator {
  return applyDecorators(
    UseInterceptors(new BodyParserInterceptor(createParser, mediaType, limit)),
    ApiConsumes(mediaType),
    ApiErrors('invalid_request', 'unsupported_media_type', limit.errorCode),
  );
}

export function AcceptsJson(
  limit: BodyLimit = {
    maxBytes: MAX_REQUEST_BYTES,
    errorCode: 'request_too_large',
  },
): MethodDecorator {
  return AcceptsBody(express.json, 'application/json', limit);
}

export function AcceptsBinary(limit: BodyLimit): MethodDecorator {
  return applyDecorators(
    AcceptsBody(express.raw, BINARY_MEDIA_TYPE, limit),
    ApiBody({schema: BINARY_SCHEMA}),
  );
}
