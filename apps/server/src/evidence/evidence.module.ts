import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { EvidenceChunkEntity } from './evidence-chunk.entity.ts';
import { EvidenceStorageService } from './evidence-storage.service.ts';
import { EvidenceEntity } from './evidence.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([EvidenceEntity, EvidenceChunkEntity])],
  providers: [EvidenceStorageService],
  exports: [EvidenceStorageService],
})
export class EvidenceModule {}
