import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Histogram } from 'prom-client';

const requestDuration = new Histogram({
  name: 'tramo_http_request_duration_seconds',
  help: 'Duration of HTTP requests.',
  labelNames: ['method', 'route', 'status'],
});

/** Logs and measures each request by its route pattern. The URL itself can contain a share code. */
export function createRequestLogMiddleware(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const durationMs = performance.now() - startMs;
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.statusCode,
      };
      requestDuration.observe(labels, durationMs / 1000);
      logger.info({ ...labels, durationMs: Math.round(durationMs) }, 'Request completed');
    });
    next();
  };
}
