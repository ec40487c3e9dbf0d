import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.ts';
import { ApiExceptionFilter } from './common/api-exception.filter.ts';
import { createValidationPipe } from './common/validation.ts';
import type { Config } from './config/config.ts';
import { createLogger, NestLoggerAdapter } from './logging/logger.ts';

export async function createApp(config: Config): Promise<NestExpressApplication> {
  const logger = createLogger(config.LOG_LEVEL);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(config), {
    logger: new NestLoggerAdapter(logger),
    abortOnError: false,
  });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiExceptionFilter());
  return app;
}
