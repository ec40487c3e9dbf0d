import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import {
  type AdminSession,
  adminSessionSchema,
  type CodeRequest,
  type CodeRequestResult,
  codeRequestResultSchema,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  type SessionToken,
  sessionTokenSchema,
} from '@tramo/domain/schemas';
import { Access, AdminEmail, BearerToken } from '../../auth/access.decorator.ts';
import { Endpoint } from '../../common/endpoint.decorator.ts';
import { SignInRateLimit } from '../../rate-limit/rate-limit.decorator.ts';
import { AdminAuthService } from './admin-auth.service.ts';

@Controller('admin/auth')
export class AdminAuthController {
  constructor(private readonly auth: AdminAuthService) {}

  @Post('request')
  @Access('public')
  @SignInRateLimit()
  @Endpoint('Email a console sign-in code to an administrator', codeRequestResultSchema)
  requestCode(@Body({ schema: codeRequestSchema }) { email }: CodeRequest): Promise<CodeRequestResult> {
    return this.auth.requestCode(email);
  }

  @Post('verify')
  @Access('public')
  @SignInRateLimit()
  @Endpoint('Exchange a console sign-in code for a session token', sessionTokenSchema)
  verifyCode(
    @Body({ schema: codeVerificationSchema }) verification: CodeVerification,
  ): Promise<SessionToken> {
    return this.auth.verifyCode(verification);
  }

  @Get('session')
  @Access('admin')
  @Endpoint('Get the signed-in administrator', adminSessionSchema)
  getSession(@AdminEmail() email: string): AdminSession {
    return { email };
  }

  @Delete('session')
  @Access('admin')
  @Endpoint('Sign out of the console')
  revokeSession(@AdminEmail() email: string, @BearerToken() token: string): Promise<void> {
    return this.auth.revokeSession(email, token);
  }
}
