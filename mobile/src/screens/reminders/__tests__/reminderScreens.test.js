import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/accountFixtures';
import { buildBike } from '../../../../test/garageFixtures';
import { buildPage } from '../../../../test/mockApi';
import renderScreen, {
  advanceTime,
  fillField,
  PREVIOUS_SCREEN,
  tap,
} from '../../../../test/renderScreen';
import DueDateFormScreen from '../DueDateFormScreen';
import DueReminders from '../DueReminders';
import RemindersScreen from '../RemindersScreen';

const IPVA = { id: 'due-1', kind: 'ipva', bikeId: 'bike-1', date: '2027-01-15' };

function renderWithApi(component, params, handlers) {
  const api = {
    'GET /me': buildProfile(),
    'GET /bikes': buildPage([buildBike()]),
    'GET /riding-paces': buildPage([{ bikeId: 'bike-1', kmPerDay: 100 }]),
    'GET /due-dates': buildPage([IPVA]),
    'PUT /due-dates': ({ body }) => body,
    'DELETE /due-dates/{dueDateId}': null,
    ...handlers,
  };
  return renderScreen(component, { api, params: { bikeId: 'bike-1', ...params } });
}

describe('RemindersScreen', () => {
  test.each([
    ['Log', { name: 'EntryForm', params: { bikeId: 'bike-1', type: 'oil' } }],
    ['Book', { name: 'ServiceSearch', params: { bikeId: 'bike-1', maintenanceType: 'oil' } }],
  ])('%s opens for the featured item', async (label, expectedDestination) => {
    const { destinations } = await renderWithApi(RemindersScreen);
    await tap(label);
    expect(destinations).toEqual([expectedDestination]);
  });

  test('says what is missing for an estimate', async () => {
    await renderWithApi(RemindersScreen, {}, { 'GET /riding-paces': buildPage([]) });
    expect(await screen.findByText(/two km records/)).toBeOnTheScreen();
  });
});

describe('DueDateFormScreen', () => {
  test('renews a document for the next year', async () => {
    const { api } = await renderWithApi(DueDateFormScreen, { kind: 'ipva' });
    await tap('Paid: move 1 year ahead');
    await tap('Save');
    expect(api.listBodies('PUT /due-dates')).toMatchObject([{ date: '2028-01-15' }]);
  });

  test('saves the CNH without a bike', async () => {
    const { api } = await renderWithApi(DueDateFormScreen, { kind: 'cnh' });
    await fillField('Due date', '01/05/2030');
    await tap('Save');
    expect(api.listBodies('PUT /due-dates')).toMatchObject([{ kind: 'cnh', bikeId: null }]);
  });

  test('closes an edited form after a deletion', async () => {
    const { destinations } = await renderWithApi(DueDateFormScreen, { kind: 'ipva' });
    await tap('Paid: move 1 year ahead');
    await tap('Delete due date');
    await tap('Delete');
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });
});

describe('DueReminders', () => {
  test('schedules a service reminder that opens its item', async () => {
    const { adapters } = await renderWithApi(DueReminders);
    await advanceTime(100);
    expect(adapters.notifications.replaceScheduled.mock.lastCall[1][0]).toMatchObject({
      screen: 'Reminders',
      screenParams: { bikeId: 'bike-1', maintenanceType: 'oil' },
    });
  });

  test('clears the schedule when the rider turns reminders off', async () => {
    const handlers = { 'GET /me': buildProfile({ notifiesReminders: false }) };
    const { adapters } = await renderWithApi(DueReminders, {}, handlers);
    await advanceTime(100);
    expect(adapters.notifications.replaceScheduled).toHaveBeenLastCalledWith('due', []);
  });
});
