import { Global, Module } from '@nestjs/common';
import { TaskLockService } from './task-lock.service.ts';
import { TasksService } from './tasks.service.ts';

@Global()
@Module({ providers: [TaskLockService, TasksService], exports: [TasksService] })
export class TasksModule {}
