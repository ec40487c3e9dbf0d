import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimeColumn } from '../database/columns.ts';

@Entity('challenges')
export class ChallengeEntity {
  @PrimaryColumn('text')
  nonce: string;

  @Column('text')
  publicKey: string;

  @TimeColumn()
  expiresAt: Date;
}
