import { type DynamicModule, Inject, Module } from '@nestjs/common';
import type { Config } from './config.ts';

export const CONFIG = Symbol('Config');

export function InjectConfig(): ParameterDecorator {
  return Inject(CONFIG);
}

@Module({})
export class ConfigModule {
  static forRoot(config: Config): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [{ provide: CONFIG, useValue: config }],
      exports: [CONFIG],
    };
  }
}
