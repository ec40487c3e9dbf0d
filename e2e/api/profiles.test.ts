import { readBody, startTestStack, type TestStack } from '@tramo/dev-stack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.stop());

describe('profiles', () => {
  it('changes only the given fields', async () => {
    const { http } = await stack.createUser({ displayName: 'Ana' });

    await readBody(http.patch('/profile', { country: 'mx', notificationPreferences: { alerts: false } }));

    expect((await http.get('/profile')).data).toMatchObject({
      displayName: 'Ana',
      country: 'MX',
      notificationPreferences: { alerts: false, updateEmails: true, reminderEmails: true },
    });
  });

  it('removes the display name when it is blank', async () => {
    const { http } = await stack.createUser({ displayName: 'Ana' });

    expect((await http.patch('/profile', { displayName: ' \0 ' })).data.displayName).toBeNull();
  });

  it('follows the key when the words are restored with another email', async () => {
    const { mnemonic } = await stack.createUser({ displayName: 'Ana' });

    const { http, email } = await stack.createUser({ mnemonic });

    expect((await http.get('/profile')).data).toMatchObject({ displayName: 'Ana', email });
  });

  it('keeps the push token until sign-out', async () => {
    const { http } = await stack.createUser();
    const countProfiles = async () =>
      (await stack.database.query(`SELECT FROM profiles WHERE push_token = 'device-1'`)).rowCount;
    await readBody(http.patch('/profile', { pushToken: 'device-1' }));
    expect(await countProfiles()).toBe(1);

    await readBody(http.post('/auth/sign-out'));

    expect(await countProfiles()).toBe(0);
  });
});
