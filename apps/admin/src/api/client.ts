import { errorBodySchema } from '@tramo/domain/schemas';
import axios, { type AxiosError } from 'axios';
import { useNetworkTime } from './network-time.ts';
import { useSessionStore } from './session.ts';

const REQUEST_TIMEOUT_MS = 20_000;

/** `message` and `fields` are written for the administrator. `status` is null without an API response. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number | null = null,
    readonly code: string | null = null,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

function toApiError(error: AxiosError): ApiError {
  const body = errorBodySchema.safeParse(error.response?.data).data;
  return body
    ? new ApiError(body.message, body.statusCode, body.code, body.fields)
    : new ApiError('The server did not answer. Check your connection and try again.');
}

export const api = axios.create({ timeout: REQUEST_TIMEOUT_MS });

api.interceptors.request.use((request) => {
  const { token } = useSessionStore.getState();
  if (token) request.headers.setAuthorization(`Bearer ${token}`);
  return request;
});

api.interceptors.response.use(
  (response) => {
    const networkTime = Date.parse(response.headers['x-network-time']);
    if (networkTime) useNetworkTime.setState(networkTime);
    return response;
  },
  (error: AxiosError) => {
    const apiError = toApiError(error);
    if (apiError.code === 'session_invalid' && useSessionStore.getState().token) {
      useSessionStore.setState({ token: null, hasExpired: true });
    }
    throw apiError;
  },
);

export async function fetchJson<Body>(path: string, params?: object): Promise<Body> {
  return (await api.get<Body>(path, { params })).data;
}
