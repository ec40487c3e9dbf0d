import type { ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { expect, it } from 'vitest';
import type { Config } from '../config/config.ts';
import { AccessGuard } from './access.guard.ts';
import type { SessionsService } from './sessions.service.ts';

class UndeclaredController {
  getValue() {
    return 'private';
  }
}

it('refuses a route that declares no access level', async () => {
  const guard = new AccessGuard({} as Config, new Reflector(), {} as SessionsService);
  const context = {
    getClass: () => UndeclaredController,
    getHandler: () => UndeclaredController.prototype.getValue,
  };

  await expect(guard.canActivate(context as unknown as ExecutionContext)).rejects.toMatchObject({
    code: 'forbidden',
  });
});
