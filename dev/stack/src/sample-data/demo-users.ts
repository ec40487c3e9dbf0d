import { hash } from 'node:crypto';
import { encodeMnemonic } from '@tramo/stellar';
import type { UserOptions } from '../clients/create-user.ts';

export type DemoLogin = Required<Pick<UserOptions, 'email' | 'mnemonic' | 'displayName' | 'country'>>;

function buildDemoLogin(email: string, displayName: string, country: string): DemoLogin {
  return { email, displayName, country, mnemonic: encodeMnemonic(hash('sha256', email, 'buffer')) };
}

export const DEMO_LOGINS = {
  client: buildDemoLogin('client@tramo.test', 'Café Aurora', 'US'),
  provider: buildDemoLogin('provider@tramo.test', 'Estudio Norte', 'MX'),
};
