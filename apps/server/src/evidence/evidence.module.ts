import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { EvidenceChunkEntity } from './evidence-chunk.entity.ts';
import { EvidenceStorageService } from './evidence-storage.service.ts';
import { EvidenceController } from './evidence.controller.ts';
import { EvidenceEntity } from './evidence.entity.ts';
import { EvidenceService } from './evidence.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([EvidenceEntity, EvidenceChunkEntity])],
  controllers: [EvidenceController],
  providers: [EvidenceService, EvidenceStorageService],
  exports: [EvidenceService, EvidenceStorageService],
})
export class EvidenceModule {}
