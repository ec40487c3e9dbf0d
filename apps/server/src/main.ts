import 'reflect-metadata';
import { Logger } from '@nestjs/common';
import { createApp } from './app.ts';
import { ConfigError, loadConfig } from './config/config.ts';
import { TasksService } from './tasks/tasks.service.ts';

try {
  const config = loadConfig(process.env);
  const app = await createApp(config);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.PORT, config.HOST);
  app.get(TasksService).startAll();
  new Logger('Server').log(`Listening on ${await app.getUrl()}`);
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
