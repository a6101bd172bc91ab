import { screen } from '@testing-library/react-native';

import { buildPage, respondWithError } from '../../../../test/mockApi';
import renderScreen, { fillField, tap } from '../../../../test/renderScreen';
import { TRIP } from '../../../../test/travelFixtures';
import planRideReminders, { MAX_RIDE_REMINDER_COUNT } from '../planRideReminders';
import RideDetailScreen from '../RideDetailScreen';
import RideFormScreen from '../RideFormScreen';

const NOW = new Date(2026, 5, 15, 12);

function buildRide(fields) {
  return {
    id: 'ride-1',
    clubId: 'club-1',
    clubName: 'Serra Acima',
    title: 'Coffee run',
    startsAt: new Date(2026, 5, 21, 7).toISOString(),
    meetingPoint: 'Main square',
    notes: '',
    trip: { origin: TRIP.origin, dest: TRIP.dest, chosenRoute: TRIP.chosenRoute },
    attendeeCount: 0,
    isAttending: false,
    canEdit: false,
    ...fields,
  };
}

function renderDetail(ride, adapters) {
  const api = { 'GET /rides/{rideId}': ride, 'GET /rides/{rideId}/attendees': buildPage([]) };
  return renderScreen(RideDetailScreen, { params: { rideId: ride.id }, api, adapters });
}

function renderEditor(response = buildRide()) {
  const params = { clubId: 'club-1', ride: buildRide() };
  return renderScreen(RideFormScreen, { params, api: { 'PATCH /rides/{rideId}': response } });
}

test('a ride reminds on the evening before and an hour before', () => {
  expect(planRideReminders([buildRide()], NOW).map(({ date }) => date)).toEqual([
    new Date(2026, 5, 20, 19),
    new Date(2026, 5, 21, 6),
  ]);
});

test('ride reminders stay within their limit', () => {
  const rides = Array.from({ length: 40 }, (_, id) => buildRide({ id }));
  expect(planRideReminders(rides, NOW)).toHaveLength(MAX_RIDE_REMINDER_COUNT);
});

test('a ride that has started takes no confirmation', async () => {
  await renderDetail(buildRide({ startsAt: '2020-01-01T10:00:00Z' }));
  await screen.findByText('This ride has already left.');
  expect(screen.queryByRole('button', { name: "I'm going" })).toBeNull();
});

test('a failed GPX download is reported as a connection error', async () => {
  const downloadFile = () => Promise.reject(new Error('Network request failed'));
  await renderDetail(buildRide(), { sharing: { downloadFile } });
  await tap('Export GPX');
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

test('editing the notes keeps the start and the route', async () => {
  const { api } = await renderEditor();
  await fillField('Notes (optional)', 'Full tank');
  await tap('Save');
  const { title, startsAt, meetingPoint } = buildRide();
  expect(api.listBodies('PATCH /rides/{rideId}')).toEqual([
    { title, startsAt, meetingPoint, notes: 'Full tank' },
  ]);
});

test('a refused start is explained in the form', async () => {
  await renderEditor(respondWithError(422, 'ride_start_out_of_range'));
  await tap('Save');
  expect(await screen.findByText(/future date and time/)).toBeOnTheScreen();
});
