import {createParamDecorator, type ExecutionContext} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import type {Request} from 'express';
import {ApiErrors} from '../http/api-errors.decorator.js';

export interface Session {
  userId: string;
  tokenHash: Buffer;
}

export type SessionRequest = Request & {session?: Session};

/** Every route needs a session unless it has this decorator. */
export const Anonymous = Reflector.createDecorator<void, true>({
  transform: () => true,
});

export const CurrentSession = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<SessionRequest>().session,
);

/** Documents the errors that any route with a session can return. */
export function ApiSessionErrors(): MethodDecorator & ClassDecorator {
  return ApiErrors(
    'session_invalid',
    'rate_limited',
    'internal_error',
    'database_unavailable',
  );
}
