import { type ExecutionContext, Module } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ThrottlerModule, type ThrottlerModuleOptions } from '@nestjs/throttler';
import { EntityManager } from 'typeorm';
import { CONFIG } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { TasksService } from '../tasks/tasks.service.ts';
import { IS_SIGN_IN_ROUTE } from './rate-limit.decorator.ts';
import { RequestCountStorage } from './request-count.storage.ts';

const WINDOW_MS = 60_000;

function createOptions(
  config: Config,
  manager: EntityManager,
  reflector: Reflector,
  tasks: TasksService,
): ThrottlerModuleOptions {
  const storage = new RequestCountStorage(manager);
  tasks.register({
    name: 'rate-limit-cleanup',
    intervalMs: WINDOW_MS,
    isPerProcess: true,
    run: () => storage.deleteExpiredWindows(),
  });

  const isSignInRoute = (context: ExecutionContext): boolean =>
    reflector.getAllAndOverride(IS_SIGN_IN_ROUTE, [context.getHandler(), context.getClass()]);
  return {
    storage,
    throttlers: [
      {
        ttl: WINDOW_MS,
        limit: (context) =>
          isSignInRoute(context) ? config.SIGN_IN_RATE_LIMIT_PER_MINUTE : config.RATE_LIMIT_PER_MINUTE,
        generateKey: (context, address) => `${isSignInRoute(context) ? 'sign-in' : 'general'}:${address}`,
      },
    ],
  };
}

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [CONFIG, EntityManager, Reflector, TasksService],
      useFactory: createOptions,
    }),
  ],
})
export class RateLimitModule {}
