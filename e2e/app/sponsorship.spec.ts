import { buildAgreementInput, getMilestone, USDC, XLM } from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import { deriveKeypair } from '@tramo/stellar';
import { expect, test } from '../support/fixtures.ts';
import { createWallet, getField, signIn } from '../support/onboarding.ts';
import { getButton, getText, pressButton, setControls } from '../support/phone.ts';
import { completeSigning, enterRecipient, getRow } from '../support/wallet.ts';

test.describe('sponsorship', () => {
  test('a provider with an empty wallet goes from install to sending the payout onward', async ({
    stack,
    openPhone,
  }) => {
    const [client, friend] = await Promise.all([
      stack.createUser({ usdc: '500' }),
      stack.createUser({ usdc: '0' }),
    ]);
    const draft = await client.createAgreement(
      buildAgreementInput(stack, { assetId: USDC, milestones: [{ amount: '101' }] }),
    );
    const page = await openPhone();
    const { publicKey } = deriveKeypair((await createWallet(page)).join(' '));
    await signIn(page, stack);
    await expect(getText(page, 'Your wallet isn’t activated yet')).toBeVisible();

    await test.step('accepts and is funded', async () => {
      await pressButton(page, 'Scan a QR code');
      await setControls(page, { scannedCode: draft.shareUrl });
      await pressButton(page, 'Accept terms');
      await pressButton(page, 'Accept as provider');
      await client.fundAgreement(
        await client.waitForAgreement(draft.id, ({ status }) => status === 'Accepted'),
      );
    });

    await test.step('activates at no cost', async () => {
      await pressButton(page, 'Back');
      await pressButton(page, 'Activate for free');
      await expect(getRow(page, 'Total fees, Free')).toBeVisible();
      await completeSigning(page, 'Ready to get paid');
    });

    await test.step('delivers and is paid', async () => {
      await pressButton(page, /^Brand identity/);
      await pressButton(page, 'Record delivery');
      await getField(page, 'What did you deliver?').fill('The final files.');
      await pressButton(page, 'Continue');
      await completeSigning(page, 'Delivery recorded');
      await client.performAction(
        'approve',
        await client.waitForAgreement(draft.id, (current) => getMilestone(current).status === 'Delivered'),
      );
      await pressButton(page, 'Back');
      await expect(getButton(page, /^USD Coin/)).toContainText('101');
    });

    await test.step('sends the payout onward', async () => {
      await enterRecipient(page, friend.publicKey);
      await pressButton(page, 'Max');
      await pressButton(page, 'Send 100 USDC');
      await expect(getRow(page, 'Network fee, Paid by Tramo')).toBeVisible();
      await completeSigning(page, '100 USDC sent');
    });

    expect(stack.network.getBalance(friend.publicKey, USDC)).toBe(toStroops('100'));
    expect(stack.network.getBalance(publicKey, XLM)).toBe(0n);
  });
});
