import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimeColumn } from '../database/columns.ts';
import { ProfileEntity } from '../profiles/profile.entity.ts';

/** An `email` session is good only for binding a wallet. A `wallet` session with an email has user access. */
export type SessionKind = 'email' | 'wallet' | 'admin';

@Entity('sessions')
@Index('sessions_expiry_idx', ['expiresAt'])
@Index('sessions_wallet_idx', ['publicKey'])
export class SessionEntity {
  @PrimaryColumn('bytea')
  tokenHash: Buffer;

  @Column('text')
  kind: SessionKind;

  @Column('text', { nullable: true })
  email: string | null;

  @Column('text', { nullable: true })
  @ForeignKey(() => ProfileEntity)
  publicKey: string | null;

  @TimeColumn()
  expiresAt: Date;
}
