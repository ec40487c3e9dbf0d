import type { Platform } from '@tramo/domain';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

export type HttpClient = AxiosInstance;

/** Returns a client that resolves with every HTTP status, so that tests can assert refusals. */
export function createHttpClient(apiUrl: string, token?: string, platform: Platform = 'ios'): HttpClient {
  return axios.create({
    baseURL: apiUrl,
    proxy: false,
    validateStatus: null,
    headers: { 'X-Tramo-Platform': platform, Authorization: token && `Bearer ${token}` },
  });
}

/** Returns the body of a 2xx response, and throws with the status and body of any other. */
export async function readBody<Body>(request: Promise<AxiosResponse<Body>>): Promise<Body> {
  const { status, data, config } = await request;
  if (status >= 300) {
    throw new Error(
      `${config.method?.toUpperCase()} ${config.url} returned ${status}: ${JSON.stringify(data)}`,
    );
  }
  return data;
}
