import type { LoggerService } from '@nestjs/common';
import { type Level, type LevelWithSilent, type Logger, pino } from 'pino';

/**
 * Copies an allowlist of properties. Errors from TypeORM, pg and HTTP clients also carry query
 * parameters, row contents and request headers, which must stay out of the logs.
 */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return String(error);
  const { name, message, stack, cause, code } = error as NodeJS.ErrnoException;
  return { name, message, code, stack, cause: cause === undefined ? undefined : serializeError(cause) };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { error: serializeError },
  });
}

/** Writes the calls of Nest's `Logger` as JSON lines: `logger.warn(message, errorOrFields)`. */
export class NestLoggerAdapter implements LoggerService {
  constructor(private readonly logger: Logger) {}

  readonly fatal = this.createWriter('fatal');
  readonly error = this.createWriter('error');
  readonly warn = this.createWriter('warn');
  readonly log = this.createWriter('info');
  readonly debug = this.createWriter('debug');
  readonly verbose = this.createWriter('trace');

  private createWriter(level: Level): (message: unknown, ...details: unknown[]) => void {
    return (message, ...details) => {
      // Nest appends the logger's context as the last argument.
      const fields = { context: details.pop() };
      for (const detail of typeof message === 'string' ? details : [message, ...details]) {
        Object.assign(
          fields,
          detail instanceof Error || typeof detail === 'string' ? { error: detail } : detail,
        );
      }
      this.logger[level](fields, typeof message === 'string' ? message : undefined);
    };
  }
}
