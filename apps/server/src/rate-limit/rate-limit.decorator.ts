import { type CustomDecorator, SetMetadata } from '@nestjs/common';

export const IS_SIGN_IN_ROUTE = Symbol('IsSignInRoute');

/** Counts the route toward SIGN_IN_RATE_LIMIT_PER_MINUTE instead of RATE_LIMIT_PER_MINUTE. */
export function SignInRateLimit(): CustomDecorator<symbol> {
  return SetMetadata(IS_SIGN_IN_ROUTE, true);
}
