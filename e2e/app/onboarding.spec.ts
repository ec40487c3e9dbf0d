import { decodeMnemonic, deriveKeypair } from '@tramo/stellar';
import { expect, test } from '../support/fixtures.ts';
import {
  createWallet,
  fillBackupCheck,
  getField,
  readStorage,
  readWalletAddress,
  readWords,
  restoreWallet,
  signIn,
  submitWords,
} from '../support/onboarding.ts';
import {
  approveUnlock,
  getHeading,
  getPhoneLog,
  getText,
  pressButton,
  setControls,
} from '../support/phone.ts';

// SEP-5 test 1.
const TWELVE_WORDS = 'illness spike retreat truth genius clock brain pass fit cave bargain toe';
const TWELVE_WORD_ADDRESS = 'GDRXE2BQUC3AZNPVFSCEZ76NJ3WWL25FYFK6RGZGIEKWE4SOOHSUJUJ6';

test('acceptance check 1: one wrong word fails the backup check and leaves the backup unconfirmed', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await pressButton(page, 'Create wallet');
  const words = await readWords(page);
  await pressButton(page, 'I wrote them down');
  const fields = await fillBackupCheck(page, words);

  await fields.nth(1).fill('notaword');
  await pressButton(page, 'Check words');

  await expect(getText(page, /That isn’t word \d+/)).toHaveCount(1);
  await expect(getHeading(page, 'Check your backup')).toBeVisible();
  expect(await readStorage(page, 'secure')).toEqual({});
});

test('acceptance check 2: the words restore the same address on another phone', async ({
  openPhone,
  stack,
}) => {
  const firstPhone = await openPhone();
  const mnemonic = (await createWallet(firstPhone)).join(' ');
  await signIn(firstPhone, stack);
  const address = await readWalletAddress(firstPhone);

  const secondPhone = await openPhone();
  await restoreWallet(secondPhone, mnemonic);
  await signIn(secondPhone, stack);

  expect(address).toBe(deriveKeypair(mnemonic).publicKey);
  await expect(getText(secondPhone, address.slice(-5)).first()).toBeVisible();
  expect(await readWalletAddress(secondPhone)).toBe(address);
});

test('the words reach no storage, address or request', async ({ openPhone, stack }) => {
  const page = await openPhone();
  const outputs: string[] = [];
  page.on('request', (request) => outputs.push(request.url(), request.postData() ?? ''));
  page.on('framenavigated', (frame) => outputs.push(frame.url()));
  page.on('console', (message) => outputs.push(message.text()));

  const words = await createWallet(page);
  await signIn(page, stack);

  outputs.push(await page.evaluate(() => JSON.stringify(localStorage)));
  const entropy = Buffer.from(decodeMnemonic(words.join(' '))).toString('hex');
  expect(outputs.join('\n')).not.toMatch(new RegExp(`${words.slice(0, 3).join('.{1,5}')}|${entropy}`));
});

test('screen capture is blocked while the words are on screen', async ({ openPhone }) => {
  const page = await openPhone();
  const countBlocks = async () => (await getPhoneLog(page)).screenCaptureBlocks.length;

  await pressButton(page, 'Create wallet');
  await expect.poll(countBlocks).toBe(1);

  await pressButton(page, 'Back');
  await expect.poll(countBlocks).toBe(0);
});

test('12 numbered, capitalized words from another wallet restore its address', async ({
  openPhone,
  stack,
}) => {
  const page = await openPhone();
  const lines = TWELVE_WORDS.split(' ').map((word, index) => `${index + 1}. ${word.toUpperCase()}`);

  await restoreWallet(page, lines.join('\n'));
  await signIn(page, stack);

  expect(await readWalletAddress(page)).toBe(TWELVE_WORD_ADDRESS);
});

test('a misspelled word is pointed out', async ({ openPhone }) => {
  const page = await openPhone({ path: '/restore' });

  await submitWords(page, TWELVE_WORDS.replace('genius', 'genious'));

  await expect(
    getText(page, 'Word 5, “genious”, is not a recovery word. Did you mean “genius”?'),
  ).toBeVisible();
});

test('a suggestion completes the word that is being typed', async ({ openPhone }) => {
  const page = await openPhone({ path: '/restore' });

  await getField(page, 'Recovery words').fill('illness spik');
  await pressButton(page, 'spike');

  await expect(getField(page, 'Recovery words')).toHaveValue('illness spike ');
});

test('a failed save is shown and can be repeated', async ({ openPhone }) => {
  const page = await openPhone();
  await setControls(page, { secureStorage: 'failing' });
  await createWallet(page);
  await expect(getText(page, 'We couldn’t save your wallet')).toBeVisible();

  await setControls(page, { secureStorage: 'working' });
  await pressButton(page, 'Use Face ID');
  await approveUnlock(page);

  await expect(getHeading(page, 'Sign in with email')).toBeVisible();
});
