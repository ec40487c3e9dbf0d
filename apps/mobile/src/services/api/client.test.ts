import { PUBLIC_KEY, registerFakeServices, stubApi } from '../../../test/fake-services';
import { useConnectionStore } from '../../stores/connection-store';
import { saveSession, useSessionStore } from '../../stores/session-store';
import { api } from './client';

const INVALID_SESSION = { status: 401, data: { code: 'session_invalid', message: 'Sign in again.' } };

beforeEach(async () => {
  registerFakeServices();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await saveSession({ level: 'user', token: 'current', publicKey: PUBLIC_KEY });
});
afterEach(() => jest.useRealTimers());

it('sends the token and the platform', async () => {
  stubApi({ '/account': {} });

  const { config } = await api.get('/account');

  expect(config.headers).toMatchObject({ Authorization: 'Bearer current', 'X-Tramo-Platform': 'ios' });
});

it('rejects with the message and fields of a refusal', async () => {
  const data = { code: 'validation_failed', message: 'Check the form.', fields: { title: 'Too long.' } };
  stubApi({}, { status: 422, data });

  await expect(api.post('/agreements')).rejects.toMatchObject({ status: 422, ...data });
});

it('treats a proxy error page as an unreachable server', async () => {
  stubApi({}, { status: 502, data: '<html>Bad Gateway</html>' });

  await expect(api.get('/account')).rejects.toMatchObject({ code: 'unreachable' });

  expect(useConnectionStore.getState().isServerUnreachable).toBe(true);
});

it('expires the session when its token is refused', async () => {
  stubApi({}, INVALID_SESSION);

  await expect(api.get('/account')).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ level: 'expired', token: null });
});

it('keeps the session when an earlier token is refused', async () => {
  stubApi({}, INVALID_SESSION);

  await expect(api.get('/account', { headers: { Authorization: 'Bearer earlier' } })).rejects.toThrow();

  expect(useSessionStore.getState().level).toBe('user');
});

it('counts a request as slow from 10 seconds', async () => {
  jest.useFakeTimers();
  void api.get('/account', { adapter: () => new Promise(() => undefined) });

  await jest.advanceTimersByTimeAsync(9_999);
  expect(useConnectionStore.getState().slowRequestCount).toBe(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(useConnectionStore.getState().slowRequestCount).toBe(1);
});
