import { applyDecorators, createParamDecorator, type ExecutionContext, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import { type Market, type Platform, PLATFORMS } from '@tramo/domain';
import type { Request } from 'express';

/**
 * - public: anyone
 * - wallet: a key proven by a signed challenge
 * - user: a wallet and a verified email
 * - admin: a console session of an email in ADMIN_EMAILS
 * - operator: OPERATOR_API_TOKEN
 */
export type AccessLevel = 'public' | 'wallet' | 'user' | 'admin' | 'operator';

/** The caller of a wallet or user route. */
export interface Caller extends Market {
  publicKey: string;
  /** Null in a wallet-only session. */
  email: string | null;
  /** The ISO network time at which the key was first registered. */
  registeredAt: string;
}

export interface AuthenticatedRequest extends Request {
  caller?: Caller;
  adminEmail?: string;
}

export const ACCESS_LEVEL = Symbol('AccessLevel');

/** Declares who may call a route, or every route of a controller. AccessGuard refuses a route without it. */
export function Access(level: AccessLevel): MethodDecorator & ClassDecorator {
  const security = level === 'public' ? [] : [ApiBearerAuth()];
  return applyDecorators(SetMetadata(ACCESS_LEVEL, level), ApiExtension('x-access', level), ...security);
}

export function getRequest(context: ExecutionContext): AuthenticatedRequest {
  return context.switchToHttp().getRequest();
}

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function getPlatform(request: Request): Platform | undefined {
  const header = request.get('X-Tramo-Platform')?.toLowerCase();
  return PLATFORMS.find((platform) => platform === header);
}

export const RequestPlatform = createParamDecorator((_data, context) => getPlatform(getRequest(context)));

export const CurrentCaller = createParamDecorator((_data, context) => getRequest(context).caller);

export const AdminEmail = createParamDecorator((_data, context) => getRequest(context).adminEmail);

export const BearerToken = createParamDecorator((_data, context) => getBearerToken(getRequest(context)));
