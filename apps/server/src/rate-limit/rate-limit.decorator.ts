import { type CustomDecorator, SetMetadata } from '@nestjs/common';

export type RateLimitPolicy = 'signIn' | 'none';

export const RATE_LIMIT_POLICY = Symbol('RateLimitPolicy');

/** Also counts the route toward SIGN_IN_RATE_LIMIT_PER_MINUTE. */
export function SignInRateLimit(): CustomDecorator<symbol> {
  return SetMetadata<symbol, RateLimitPolicy>(RATE_LIMIT_POLICY, 'signIn');
}

export function SkipRateLimit(): CustomDecorator<symbol> {
  return SetMetadata<symbol, RateLimitPolicy>(RATE_LIMIT_POLICY, 'none');
}
