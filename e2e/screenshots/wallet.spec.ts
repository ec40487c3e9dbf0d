import { createDeliveredAgreement, USDC, XLM } from '@tramo/dev-stack';
import { MAX_AMOUNT, toDecimal } from '@tramo/domain';
import { test } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { openTab, pressButton, setControls } from '../support/phone.ts';
import { CAFE_TERMS } from './agreement-scenes.ts';
import { captureScene } from './capture-scene.ts';

test.afterEach(({ stack }) => stack.network.resumeLedgers());

test('Home and Activity of a wallet in use', async ({ stack, openPhone }) => {
  const client = await stack.createUser({ country: 'MX', xlm: '125', usdc: '3750', eurc: '40' });
  const { provider } = await createDeliveredAgreement(stack, { ...CAFE_TERMS, client });
  const payment = { destination: provider.publicKey, assetId: USDC };
  await client.sendPayment({ ...payment, amount: '18.25', memo: { type: 'text', value: 'Invoice 7' } });
  await provider.sendPayment({ destination: client.publicKey, assetId: XLM, amount: '120' });
  const page = await openPhone({ user: client });

  await captureScene(page, 'home/filled', 'protected in agreements');
  await pressButton(page, /^USD Coin/);
  await captureScene(page, 'home/asset-usdc', 'Issued by');
  await pressButton(page, 'Back');
  await pressButton(page, /^Stellar Lumens/);
  await captureScene(page, 'home/asset-xlm', 'The network reserves');
  await pressButton(page, 'Back');
  await pressButton(page, 'Hide balances');
  await captureScene(page, 'home/hidden-balances', 'Estimated balance');
  await pressButton(page, 'Show balances');

  const signed = await client.signPayment({ ...payment, amount: '45' });
  stack.network.pauseLedgers();
  await client.submitTransaction(signed);
  await openTab(page, 'Activity');
  await captureScene(page, 'activity/filled', 'Sending');
  stack.network.resumeLedgers();
  await pressButton(page, /^Sent.*18\.25/);
  await captureScene(page, 'activity/detail-payment', 'Transaction hash');
  await pressButton(page, /^Add a name/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Print shop');
  await captureScene(page, 'activity/name-address', 'Saved only on this phone');
  await pressButton(page, 'Save name');
  await pressButton(page, 'Back');
  await pressButton(page, /^Agreement funded/);
  await captureScene(page, 'activity/detail-agreement', 'Transaction hash');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await captureScene(page, 'activity/offline', 'You’re offline');
  await openTab(page, 'Home');
  await captureScene(page, 'home/offline', 'You’re offline');
});

test('a new wallet', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ xlm: '0' }) });
  await captureScene(page, 'home/not-activated', 'isn’t activated yet');
  await page.goto('/activity');
  await captureScene(page, 'activity/empty', 'No activity yet');
  await page.goto('/send');
  await captureScene(page, 'send/empty', 'Nothing to send yet');
  await page.goto('/receive');
  await captureScene(page, 'receive/not-activated', 'isn’t activated yet');
});

test('the largest and smallest amounts', async ({ stack, openPhone }) => {
  const user = await stack.createUser({ usdc: toDecimal(MAX_AMOUNT), eurc: '0.0000001' });
  const page = await openPhone({ user });
  await captureScene(page, 'home/hard-data', 'Euro Coin');
  await pressButton(page, /^USD Coin/);
  stack.network.setAuthorized(user.publicKey, USDC, false);
  await captureScene(page, 'home/asset-frozen', 'Your USDC is frozen');
  await page.goto('/activity');
  await captureScene(page, 'activity/hard-data', '+0.0000001');
});

test('loading and errors', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const urlPattern = new RegExp(`^${stack.apiUrl}/(account|activity)`);
  const page = await openPhone({
    user,
    beforeLaunch: (newPage) => newPage.route(urlPattern, () => undefined),
  });
  await captureScene(page, 'home/loading', 'Settings');
  await page.goto('/activity');
  await captureScene(page, 'activity/loading', 'Payments');

  await page.route(urlPattern, (route) => route.abort());
  await page.reload();
  await captureScene(page, 'activity/error', 'This didn’t load');
  await openTab(page, 'Home');
  await captureScene(page, 'home/error', 'This didn’t load');
});

test('Receive and add asset', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ usdc: '20' }) });
  await pressButton(page, /^Add asset/);
  await captureScene(page, 'home/add-asset', 'Add an asset once');
  await page.goto('/receive');
  await captureScene(page, 'receive/address', 'Add EURC first');
  await pressButton(page, 'Request an amount');
  await getField(page, 'Amount in USDC').fill('250');
  await captureScene(page, 'receive/request-form', 'Request 250 USDC');
  await pressButton(page, 'Request 250 USDC');
  await captureScene(page, 'receive/request', 'Requesting 250 USDC');
  await pressButton(page, 'Share');
  await captureScene(page, 'receive/share', 'As a QR image');
});

test('Scan', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  await pressButton(page, 'Scan a QR code');
  await captureScene(page, 'scan/camera', 'Type an address');
  await setControls(page, { scannedCode: 'Hello, world!!' });
  await captureScene(page, 'scan/unknown-code', 'This code isn’t');
  await pressButton(page, 'Back');
  await setControls(page, { isCameraAllowed: false });
  await pressButton(page, 'Scan a QR code');
  await captureScene(page, 'scan/denied', 'Camera access is off');
});

test('availability and partners', async ({ stack, openPhone }) => {
  const page = await openPhone({
    user: await stack.createUser({ country: 'MX', usdc: '500', eurc: '40' }),
    path: '/availability',
  });
  await captureScene(page, 'availability/mexico', 'Your country');
  await page.goto('/partners/remittances');
  await captureScene(page, 'availability/partners-unavailable', 'No partner has funds');
  await page.goto('/partners/cashWithdrawal');
  await pressButton(page, /^Corner Cash/);
  await getField(page, 'Amount in USDC').fill('5');
  await pressButton(page, 'See the fees');
  await captureScene(page, 'availability/partner-limit', 'This partner takes');
  await getField(page, 'Amount in USDC').fill('200');
  await pressButton(page, 'See the fees');
  await captureScene(page, 'availability/partner-fees', 'Operator fee');

  const directoryPage = await openPhone({ user: await stack.createUser(), path: '/partners/remittances' });
  await captureScene(directoryPage, 'availability/partners', 'Homeward');
});

test('a country where nothing is offered', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ country: 'JP', xlm: '50', usdc: '120' }) });
  await captureScene(page, 'home/nothing-offered', 'Nothing is offered');
  await pressButton(page, 'See why');
  await captureScene(page, 'availability/nothing-offered', 'Your country');
});
