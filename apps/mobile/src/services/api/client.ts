import axios, { isCancel, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { trackRequest, useConnectionStore } from '../../stores/connection-store';
import { expireSession, useSessionStore } from '../../stores/session-store';
import { getServices } from '../registry';
import { createApiError, UNREACHABLE_CODE } from './api-error';
import { recordNetworkTime } from './network-time';

const REQUEST_TIMEOUT_MS = 30_000;

export const api = axios.create({ timeout: REQUEST_TIMEOUT_MS });

const finishCallbacks = new WeakMap<InternalAxiosRequestConfig, () => void>();

export function getRequestHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return {
    'X-Tramo-Platform': getServices().config.platform,
    ...(token ? { Authorization: `Bearer ${token}` } : {}),
  };
}

function prepareRequest(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  request.baseURL = getServices().config.apiUrl;
  request.headers.set(getRequestHeaders(), false);
  if (request.data instanceof FormData) {
    // Android refuses a FormData body under axios's default content type. Uploads show their own progress.
    request.headers.setContentType('multipart/form-data');
    request.timeout = 0;
  } else {
    finishCallbacks.set(request, trackRequest());
  }
  return request;
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  finishCallbacks.get(response.config)?.();
  useConnectionStore.setState({ isServerUnreachable: false });
  recordNetworkTime(String(response.headers['x-network-time']));
  return response;
}

async function handleFailure(failure: { config?: InternalAxiosRequestConfig }): Promise<never> {
  const request = failure.config;
  if (request) finishCallbacks.get(request)?.();
  const error = createApiError(failure);
  if (!isCancel(failure))
    useConnectionStore.setState({ isServerUnreachable: error.code === UNREACHABLE_CODE });
  // A request that was sent with an earlier token says nothing about the current session.
  const usedCurrentToken = request?.headers.Authorization === getRequestHeaders().Authorization;
  if (error.code === 'session_invalid' && usedCurrentToken) await expireSession();
  throw error;
}

api.interceptors.request.use(prepareRequest);
api.interceptors.response.use(handleResponse, handleFailure);
