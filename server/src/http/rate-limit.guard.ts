import {Injectable, type ExecutionContext} from '@nestjs/common';
import {
  minutes,
  ThrottlerGuard,
  type ThrottlerModuleOptions,
} from '@nestjs/throttler';
import type {SessionRequest} from '../auth/session.decorators.js';
import type {RateLimits} from '../config/limits.js';
import {FilesController} from '../files/files.controller.js';

export function createThrottlerOptions(
  rateLimits: RateLimits,
): ThrottlerModuleOptions {
  function getLimit(context: ExecutionContext): number {
    if (!context.switchToHttp().getRequest<SessionRequest>().session) {
      return rateLimits.anonymous;
    }
    return context.getClass() === FilesController
      ? rateLimits.files
      : rateLimits.authenticated;
  }

  return {
    throttlers: [{ttl: minutes(1), limit: getLimit}],
    errorMessage: (_context, {limit}) =>
      `Request rate exceeds ${limit} per minute`,
  };
}

/** Counts per user where it can: mobile carriers share addresses widely. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(
    request: SessionRequest,
  ): Promise<string> {
    return request.session?.userId ?? super.getTracker(request);
  }
}
