import { Controller, Get, Header } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { register } from 'prom-client';
import { z } from 'zod';
import { Access } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { HealthService } from './health.service.ts';

const healthSchema = z.object({ status: z.literal('ok') });
type Health = z.infer<typeof healthSchema>;

@Controller()
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get('health')
  @Access('public')
  @SkipThrottle()
  @Endpoint('Check that the process is running', healthSchema)
  getHealth(): Health {
    return { status: 'ok' };
  }

  @Get('ready')
  @Access('public')
  @SkipThrottle()
  @Endpoint('Check that the process can serve requests', healthSchema)
  async getReadiness(): Promise<Health> {
    await this.health.assertReady();
    return { status: 'ok' };
  }

  @Get('metrics')
  @Access('operator')
  @Header('Content-Type', register.contentType)
  @ApiOperation({ summary: 'Get this process’s Prometheus metrics' })
  getMetrics(): Promise<string> {
    return register.metrics();
  }
}
