import fs from 'node:fs';
import path from 'node:path';

import openApi from '../../../../server/openapi.json';
import { hasRoute } from '../../../test/mockApi';
import i18n from '../../i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '..', '..');

function findInSources(pattern) {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.includes('__tests__'))
    .map((name) => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]));
}

function listKeys(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

test('every route that the app calls is in the OpenAPI file', () => {
  const routes = findInSources(/'((?:GET|POST|PUT|PATCH|DELETE) \/[^']*)'/g);
  expect(routes).toContain('GET /bikes');
  expect(routes.filter((route) => !hasRoute(route))).toEqual([]);
});

test('every error code of the server has a translation', () => {
  const codes = openApi.components.schemas.ErrorResponse.properties.code.enum;
  expect(codes.filter((code) => !i18n.exists(`errors.${code}`))).toEqual([]);
});

test('every literal translation key exists', () => {
  const keys = findInSources(/\bt\(\s*'([\w.]+)'/g);
  expect(keys).toContain('garage.title');
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test('both languages have the same keys', () => {
  const [english, portuguese] = ['en', 'pt-BR'].map((language) =>
    listKeys(i18n.getResourceBundle(language, 'translation')).sort(),
  );
  expect(english).toEqual(portuguese);
});
