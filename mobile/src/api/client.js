import { AxiosError, create as createAxios, isCancel } from 'axios';

import ApiError from './ApiError';
import { useConnection } from '../stores/connection';
import { endSession, useSession } from '../stores/session';

const TIMEOUT_MS = 15_000;

export const httpClient = createAxios({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl) {
  httpClient.defaults.baseURL = apiUrl.replace(/\/$/, '');
}

export function buildApiUrl(path) {
  return httpClient.defaults.baseURL + path;
}

export function buildAuthHeaders(token = useSession.getState().token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/**
 * Sends a request and resolves to the response body, or rejects with an ApiError.
 * Write `route` as a literal from the OpenAPI file, such as 'GET /bikes/{bikeId}'; a test checks it.
 * Other options go to axios.
 */
export async function sendRequest(route, { path = {}, query, body, headers, ...options } = {}) {
  const [method, template] = route.split(' ');
  const url = template.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(path[name]));
  const { token } = useSession.getState();
  try {
    const response = await httpClient.request({
      method,
      url,
      params: query,
      data: body,
      headers: { ...buildAuthHeaders(token), ...headers },
      ...options,
    });
    recordReachability(true);
    return response.data;
  } catch (cause) {
    if (!isCancel(cause)) recordReachability(Boolean(cause.response));
    const error = convertError(cause, route);
    // A late 401 for an earlier token must not end a newer session.
    if (error.code === 'unauthenticated' && token && token === useSession.getState().token) {
      endSession({ isExpired: true });
    }
    throw error;
  }
}

function recordReachability(isServerReachable) {
  if (isServerReachable === useConnection.getState().isServerReachable) return;
  useConnection.setState({ isServerReachable });
}

function convertError({ code, response, message }, route) {
  if (!response) {
    const params = { isTimeout: code === AxiosError.ETIMEDOUT };
    return new ApiError({ code: 'network', message: `${route} failed: ${message}`, params });
  }
  const { status, data } = response;
  if (data?.code) return new ApiError({ ...data, status });
  // A proxy answered in place of the API.
  return new ApiError({
    code: status === 413 ? 'file_too_large' : 'service_unavailable',
    message: `${route} returned status=${status} without an error code.`,
    status,
  });
}
