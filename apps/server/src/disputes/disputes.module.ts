import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DisputeEntity } from './dispute.entity.ts';
import { StatementEntity } from './statement.entity.ts';

@Module({ imports: [TypeOrmModule.forFeature([DisputeEntity, StatementEntity])] })
export class DisputesModule {}
