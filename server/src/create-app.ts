import type {DynamicModule, LoggerService} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import type {NestExpressApplication} from '@nestjs/platform-express';
import type {NextFunction, Request, Response} from 'express';
import helmet from 'helmet';
import {SERVER_OPTIONS, type ServerOptions} from './config/server-options.js';
import {logRequest} from './http/request-log.middleware.js';

/** Above the 60 s after which common load balancers drop an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function preventCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** `rootModule` is, or imports, the result of `AppModule.register`. */
export async function createApp(
  rootModule: DynamicModule,
  logger: LoggerService,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(rootModule, {
    logger,
    // Routes declare their own parser and limit with AcceptsJson or AcceptsBinary.
    bodyParser: false,
  });
  const {trustedProxyCount} = app.get<ServerOptions>(SERVER_OPTIONS);
  app.set('trust proxy', trustedProxyCount);
  // Nothing is cacheable, and an ETag hashes every page and file.
  app.set('etag', false);
  app.use(logRequest, helmet(), preventCaching);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  return app;
}

/** On SIGTERM or SIGINT: finish open requests, close the pool, exit with 0. */
export function enableGracefulShutdown(app: NestExpressApplication): void {
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], {useProcessExit: true});
}
