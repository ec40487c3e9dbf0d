import { addDays } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { createUser } from '../clients/create-user.ts';
import { readBody } from '../clients/http.ts';
import { USDC } from '../dev-keys.ts';
import {
  createAcceptedAgreement,
  createDeliveredAgreement,
  createDraftAgreement,
  createFundedAgreement,
  type Scenario,
} from '../scenarios.ts';
import type { Stack } from '../stack.ts';
import { DEMO_TERMS } from './demo-terms.ts';
import { DEMO_LOGINS } from './demo-users.ts';
import { createSampleImage, createSamplePdf } from './files.ts';

/** The network starts this long ago, which lets a review become overdue by today. */
export const DEMO_HISTORY_DAYS = 12;

type Parties = Omit<Scenario, 'agreement'>;

async function createCompletedAgreement(stack: Stack, { client, provider }: Parties): Promise<void> {
  const { agreement } = await createDeliveredAgreement(stack, { client, provider, ...DEMO_TERMS.completed });
  await client.performAction('approve', agreement);
  // The server releases this milestone once time passes its review period.
  await provider.performAction('recordDelivery', agreement, { index: 1 });
}

async function deliverLogo({ provider }: Parties, agreement: Agreement): Promise<void> {
  const files = await Promise.all([
    createSampleImage('logo-light.png'),
    createSampleImage('logo-dark.png', '#7A3E1D', '#F3E4CF'),
    createSamplePdf('guide.pdf', 'Usage guide\nKeep one cup width of clear space around the logo.'),
  ]);
  const text = 'Both versions are attached, with the warmer brown you picked.';
  await provider.performAction('recordDelivery', agreement, { index: 1, text, files });
}

async function createOpenDispute(stack: Stack, { client, provider }: Parties): Promise<void> {
  const { agreement } = await createFundedAgreement(stack, { client, provider, ...DEMO_TERMS.disputed });
  await provider.performAction('recordDelivery', agreement, {
    text: 'The sleeve artwork is attached. It scales to all three cup sizes.',
    files: [await createSampleImage('sleeve-12oz.png', '#DDE8DA', '#2F5D46')],
  });
  await client.performAction('openDispute', agreement, {
    text: 'We agreed on three sizes in light and dark. Only the light 12 oz sleeve arrived, and the printer cannot scale it.',
    files: [await createSamplePdf('printer-reply.pdf', 'Each cup size needs its own template.')],
  });
}

async function createUnfundedAgreements(stack: Stack, parties: Parties): Promise<void> {
  const { agreement } = await createDraftAgreement(stack, { ...parties, ...DEMO_TERMS.cancelled });
  await readBody(parties.client.http.post(`/agreements/${agreement.id}/cancel`));
  await createDraftAgreement(stack, { ...parties, ...DEMO_TERMS.draft });
  await createAcceptedAgreement(stack, { ...parties, ...DEMO_TERMS.accepted });
}

/** The network drops this deposit, so the agreement stays Funding until the transaction expires. */
async function createPendingDeposit(stack: Stack, { provider }: Parties): Promise<void> {
  const client = await createUser(stack, { displayName: 'Rye Street Bakery', usdc: '500' });
  const { agreement } = await createAcceptedAgreement(stack, { client, provider, ...DEMO_TERMS.funding });
  const signed = await client.signFunding(agreement);
  stack.network.dropNextTransaction();
  await client.submitTransaction(signed);
}

/** Creates the demo users and an agreement in every status through the API, ending at the current time. */
export async function createDemoHistory(stack: Stack): Promise<void> {
  const client = await createUser(stack, { ...DEMO_LOGINS.client, xlm: '2500', usdc: '6000' });
  const provider = await createUser(stack, { ...DEMO_LOGINS.provider, xlm: '120', usdc: '0' });
  const parties = { client, provider };

  await createCompletedAgreement(stack, parties);
  await createDeliveredAgreement(stack, { ...parties, ...DEMO_TERMS.overdueReview });

  stack.network.advanceTimeTo(addDays(Date.now(), -4));
  const { agreement } = await createDeliveredAgreement(stack, { ...parties, ...DEMO_TERMS.inReview });
  await client.performAction('approve', agreement);

  stack.network.advanceTimeTo(addDays(Date.now(), -1));
  await deliverLogo(parties, agreement);
  await createOpenDispute(stack, parties);
  await client.sendPayment({
    destination: provider.publicKey,
    assetId: USDC,
    amount: '18.25',
    memo: { type: 'text', value: 'Print samples' },
  });

  stack.network.advanceTimeTo(new Date());
  await createUnfundedAgreements(stack, parties);
  await createPendingDeposit(stack, parties);
}
