import { create as createAxios } from 'axios';

import ApiError from './ApiError';
import { endSession, useSession } from '../stores/session';

const TIMEOUT_MS = 15_000;

export const httpClient = createAxios({ timeout: TIMEOUT_MS });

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
    return response.data;
  } catch (cause) {
    const error = convertError(cause, route);
    // A late 401 for an earlier token must not end a newer session.
    if (error.code === 'unauthenticated' && token && token === useSession.getState().token) {
      endSession({ isExpired: true });
    }
    throw error;
  }
}

function convertError({ response, message }, route) {
  if (!response) return new ApiError({ code: 'network', message: `${route} failed: ${message}` });
  const { status, data } = response;
  if (data?.code) return new ApiError({ ...data, status });
  // A proxy answered in place of the API.
  return new ApiError({
    code: status === 413 ? 'file_too_large' : 'service_unavailable',
    message: `${route} returned status=${status} without an error code.`,
    status,
  });
}
