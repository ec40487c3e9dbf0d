import { Body, Controller, Delete, Post } from '@nestjs/common';
import type { Platform } from '@tramo/domain';
import {
  type Challenge,
  type ChallengeRequest,
  challengeRequestSchema,
  challengeSchema,
  type CodeRequest,
  type CodeRequestResult,
  codeRequestResultSchema,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  type SessionToken,
  sessionTokenSchema,
  type WalletProof,
  walletProofSchema,
  type WalletSession,
  walletSessionSchema,
} from '@tramo/domain/schemas';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { SignInRateLimit } from '../rate-limit/rate-limit.decorator.ts';
import { Access, BearerToken, type Caller, CurrentCaller, RequestPlatform } from './access.decorator.ts';
import { AuthService } from './auth.service.ts';
import { ChallengesService } from './challenges.service.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly challenges: ChallengesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('request')
  @Access('public')
  @SignInRateLimit()
  @Endpoint('Email a one-time code', codeRequestResultSchema)
  requestCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): Promise<CodeRequestResult> {
    return this.auth.requestCode(body.email);
  }

  @Post('verify')
  @Access('public')
  @SignInRateLimit()
  @Endpoint('Exchange the code for an email token, which is good only for /auth/wallet', sessionTokenSchema)
  verifyCode(@Body({ schema: codeVerificationSchema }) body: CodeVerification): Promise<SessionToken> {
    return this.auth.verifyCode(body);
  }

  @Post('challenge')
  @Access('public')
  @SignInRateLimit()
  @Endpoint('Get a single-use nonce for the wallet to sign', challengeSchema)
  createChallenge(@Body({ schema: challengeRequestSchema }) body: ChallengeRequest): Promise<Challenge> {
    return this.challenges.createChallenge(body.publicKey);
  }

  @Post('wallet')
  @Access('public')
  @SignInRateLimit()
  @Endpoint('Exchange the signed challenge, and the email token if any, for a session', walletSessionSchema)
  bindWallet(
    @Body({ schema: walletProofSchema }) proof: WalletProof,
    @RequestPlatform() platform?: Platform,
    @BearerToken() emailToken?: string,
  ): Promise<WalletSession> {
    return this.auth.bindWallet(proof, platform, emailToken);
  }

  @Post('sign-out')
  @Access('wallet')
  @Endpoint('Replace the session with a wallet-only one', sessionTokenSchema)
  signOut(@CurrentCaller() caller: Caller, @BearerToken() token: string): Promise<SessionToken> {
    return this.auth.signOut(caller, token);
  }

  @Delete('session')
  @Access('wallet')
  @Endpoint('Revoke the session')
  endSession(@CurrentCaller() caller: Caller, @BearerToken() token: string): Promise<void> {
    return this.auth.endSession(caller, token);
  }

  @Delete('other-sessions')
  @Access('wallet')
  @Endpoint('Revoke every other session of the wallet')
  endOtherSessions(@CurrentCaller() caller: Caller, @BearerToken() token: string): Promise<void> {
    return this.sessions.revokeOtherSessions(caller.publicKey, token);
  }
}
