import type { Role } from '@tramo/domain';
import type { Formatter } from '../utils/formatter';

/** The inputs, shared by all agreement wording, that adapt it to the viewer and the network time. */
export interface TextContext {
  format: Formatter;
  now: Date;
  role: Role;
  assetCode: string;
  autoRelease: boolean;
}
