import {Logger} from '@nestjs/common';
import type {NextFunction, Request, Response} from 'express';

const logger = new Logger('Request');

/** Logs the route's pattern, and nothing else that the client sent. */
export function logRequest(
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  const startedAt = performance.now();
  response.once('close', () => {
    const isAborted = request.readableAborted || !response.writableFinished;
    logger.log({
      method: request.method,
      route: request.route?.path,
      statusCode: isAborted ? 'aborted' : response.statusCode,
      errorCode: response.locals.errorCode,
      durationMs: Math.round(performance.now() - startedAt),
    });
  });
  next();
}
