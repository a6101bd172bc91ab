import AsyncStorage from '@react-native-async-storage/async-storage';

import { closeApp } from '../../../test/offlineFixtures';
import { renderApp, USER_ID } from '../../../test/renderScreen';
import { useCitySearch } from '../cities';

function CitySearches() {
  useCitySearch('');
  useCitySearch('campinas');
  return null;
}

test('the capitals are persisted, and a typed search is not', async () => {
  await renderApp({ api: { 'GET /cities': { items: [] } }, children: <CitySearches /> });
  await closeApp();
  const { queries } = JSON.parse(await AsyncStorage.getItem(`cache:${USER_ID}`)).clientState;
  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['cities', '']]);
});
