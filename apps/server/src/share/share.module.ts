import { Module } from '@nestjs/common';
import { ShareController } from './share.controller.ts';

@Module({ controllers: [ShareController] })
export class ShareModule {}
