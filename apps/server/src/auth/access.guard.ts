import { timingSafeEqual } from 'node:crypto';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiException } from '../common/api.exception.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import {
  ACCESS_LEVEL,
  type AccessLevel,
  getBearerToken,
  getPlatform,
  getRequest,
} from './access.decorator.ts';
import { hashToken, type Session, SessionsService } from './sessions.service.ts';

export function createInvalidSessionError(): ApiException {
  return new ApiException(401, 'session_invalid', 'Your session has ended. Sign in again.');
}

function createForbiddenError(): ApiException {
  return new ApiException(403, 'forbidden', 'You don’t have access to this.');
}

/** Enforces `@Access` on every route, and refuses a route that declares none. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(ACCESS_LEVEL, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (level === undefined) throw createForbiddenError();
    if (level === 'public') return true;

    const request = getRequest(context);
    const token = getBearerToken(request);
    if (!token) throw createInvalidSessionError();
    if (level === 'operator' && timingSafeEqual(hashToken(token), hashToken(this.config.OPERATOR_API_TOKEN)))
      return true;

    const session = await this.sessions.findSession(token);
    if (!session || !this.isUsable(session)) throw createInvalidSessionError();

    if (session.kind === 'admin' && level === 'admin') {
      request.adminEmail = session.email;
      return true;
    }
    if (session.kind === 'wallet' && (level === 'wallet' || level === 'user')) {
      const { publicKey, email, registeredAt, country, platform } = session;
      if (level === 'user' && email === null)
        throw new ApiException(401, 'sign_in_required', 'Sign in to continue.');
      request.caller = {
        publicKey,
        email,
        registeredAt,
        country,
        platform: getPlatform(request) ?? platform,
      };
      return true;
    }
    throw createForbiddenError();
  }

  /** Removing an email from ADMIN_EMAILS ends its console sessions. */
  private isUsable(session: Session): boolean {
    return session.kind === 'admin'
      ? this.config.ADMIN_EMAILS.includes(session.email)
      : session.kind === 'wallet';
  }
}
