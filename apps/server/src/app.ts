import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { z } from 'zod';
import { serveConsole } from './admin/serve-console.ts';
import { AppModule } from './app.module.ts';
import { ApiExceptionFilter } from './common/api-exception.filter.ts';
import { describeIssue, RequestValidationPipe } from './common/validation.ts';
import type { Config } from './config/config.ts';
import { createLogger, NestLoggerAdapter } from './logging/logger.ts';
import { createRequestLogMiddleware } from './logging/request-log.middleware.ts';
import { serveOpenApi } from './openapi.ts';
import { NetworkClock } from './stellar/network-clock.ts';

/** Fits the largest agreement: 20 milestones of 2,000 four-byte characters. */
const MAX_JSON_BYTES = 256 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;

export async function createApp(config: Config): Promise<NestExpressApplication> {
  const logger = createLogger(config.LOG_LEVEL);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(config), {
    logger: new NestLoggerAdapter(logger),
    abortOnError: false,
    bodyParser: false,
  });
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.disable('etag');
  app.use(createRequestLogMiddleware(logger));
  addResponseHeaders(app, config);
  app.useBodyParser('json', { limit: MAX_JSON_BYTES });
  z.config({ customError: describeIssue });
  app.useGlobalPipes(new RequestValidationPipe());
  app.useGlobalFilters(new ApiExceptionFilter());
  serveOpenApi(app);
  serveConsole(app);
  return app;
}

function addResponseHeaders(app: NestExpressApplication, config: Config): void {
  // A route that serves a page replaces this policy with its own.
  const directives = { defaultSrc: ["'none'"], frameAncestors: ["'none'"] };
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives } }));
  app.enableCors({
    origin: config.CORS_ORIGINS,
    allowedHeaders: ['Authorization', 'Content-Type', 'X-Tramo-Platform'],
    exposedHeaders: ['X-Network-Time', 'Retry-After'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });

  const clock = app.get(NetworkClock);
  app.use((_request: Request, response: Response, next: NextFunction) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Network-Time', clock.getTime().toISOString());
    next();
  });
}
