import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ProfilesModule } from '../profiles/profiles.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { ChallengeEntity } from './challenge.entity.ts';
import { ChallengesService } from './challenges.service.ts';
import { OneTimeCodeEntity } from './one-time-code.entity.ts';
import { OneTimeCodesService } from './one-time-codes.service.ts';
import { SessionEntity } from './session.entity.ts';
import { SessionsService } from './sessions.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SessionEntity, ChallengeEntity, OneTimeCodeEntity]), ProfilesModule],
  controllers: [AuthController],
  providers: [AuthService, ChallengesService, OneTimeCodesService, SessionsService],
  exports: [OneTimeCodesService, SessionsService],
})
export class AuthModule {}
