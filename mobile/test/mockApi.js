import openApi from '../../server/openapi.json';
import { httpClient } from '../src/api/client';

export function hasRoute(route) {
  const [method, path] = route.split(' ');
  return Boolean(openApi.paths[path]?.[method.toLowerCase()]);
}

/** Handlers for mockApi. */
export const respondNever = () => new Promise(() => {});
export const failToConnect = () => Promise.reject(new Error('Network Error'));
export const respondWithError =
  (status, code, params = {}) =>
  () =>
    Promise.reject({ response: { status, data: { code, message: code, params } } });

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

function matchesRoute(route, { method, url }) {
  const pattern = new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`);
  return pattern.test(`${method.toUpperCase()} ${url}`);
}

/**
 * Answers the app's requests. `handlers` maps a route of the OpenAPI file to a response body, or to
 * a function of `{ url, query, body }`; assign to `api.handlers` to change one. A request without
 * a handler stays pending.
 */
export default function mockApi(handlers) {
  const unknownRoute = Object.keys(handlers).find((route) => !hasRoute(route));
  if (unknownRoute) throw new Error(`The OpenAPI file has no route "${unknownRoute}".`);
  const requests = [];

  httpClient.defaults.adapter = async (config) => {
    const route = Object.keys(handlers).find((candidate) => matchesRoute(candidate, config));
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, url: config.url, query: config.params ?? {}, body };
    requests.push(request);
    const handler = route ? handlers[route] : respondNever;
    const data = typeof handler === 'function' ? await handler(request) : handler;
    return { status: 200, headers: {}, config, data };
  };

  const listRequests = (route) => requests.filter((request) => request.route === route);
  return {
    handlers,
    listRequests,
    listBodies: (route) => listRequests(route).map(({ body }) => body),
  };
}
