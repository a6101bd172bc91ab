import { fireEvent, screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/adapters/location';
import { buildPage, failToConnect } from '../../../../test/mockApi';
import renderScreen, { fillField, PREVIOUS_SCREEN, tap } from '../../../../test/renderScreen';
import { buildCheckin, PROFILE, SANTOS } from '../../../../test/travelFixtures';
import CheckinDetailScreen from '../CheckinDetailScreen';
import CheckinFormScreen from '../CheckinFormScreen';
import CheckinsScreen from '../CheckinsScreen';

const CHECKIN = buildCheckin();
const CREATE = 'POST /checkins';
const UPDATE = 'PATCH /checkins/{checkinId}';
const PICKED_FILES = [{ kind: 'image', uri: 'file:///foto.heic', name: 'foto.jpg' }];
const QUEUED_ITEM = {
  id: 'queued-1',
  body: { caption: '', at: CHECKIN.at },
  files: [{ id: 'photo-2', kind: 'image', uri: 'file:///photo-2.jpg', name: 'check-in.jpg' }],
};
const API = {
  'GET /me': PROFILE,
  'GET /cities': buildPage([SANTOS]),
  'GET /checkins': buildPage([CHECKIN]),
  'POST /media': CHECKIN.photo,
  [CREATE]: CHECKIN,
  [UPDATE]: CHECKIN,
  'DELETE /checkins/{checkinId}': null,
};

describe('form', () => {
  function renderForm({ adapters, ...options } = {}) {
    const pickers = { pickPhotos: async () => PICKED_FILES, takePhoto: async () => PICKED_FILES };
    return renderScreen(CheckinFormScreen, {
      api: API,
      adapters: { pickers, ...adapters },
      ...options,
    });
  }

  function renderQueuedForm(fields) {
    const queuedItem = { ...QUEUED_ITEM, ...fields };
    return renderForm({ params: { queuedItem, place: DEVICE_POSITION } });
  }

  test('a photo is required', async () => {
    await renderForm();
    await tap('Save');
    expect(await screen.findByText('Take or choose a photo')).toBeOnTheScreen();
  });

  test.each(['Camera', 'Gallery'])('a %s photo is saved at the position', async (source) => {
    const { api, destinations } = await renderForm();
    await tap(source);
    await fillField('Caption', ' Serra ');
    await tap('Save');
    const [body] = api.listBodies(CREATE);
    expect(body).toMatchObject({ ...DEVICE_POSITION, caption: 'Serra' });
    expect(destinations).toEqual([{ name: 'CheckinDetail', params: { checkinId: body.id } }]);
  });

  test('a wide photo is cropped on the chosen side', async () => {
    const { adapters } = await renderForm();
    await tap('Gallery');
    const nativeEvent = { source: { width: 4000, height: 3000 } };
    fireEvent(screen.getByLabelText('Check-in photo'), 'load', { nativeEvent });
    await tap('Right', 'tab');
    await tap('Save');
    expect(adapters.photoEditor.cropToJpeg.mock.calls).toEqual([
      ['file:///foto.heic', { width: 1080, height: 1350 }, 1],
    ]);
  });

  test('an undecodable photo is a field error', async () => {
    await renderForm({ adapters: { photoEditor: { cropToJpeg: failToConnect } } });
    await tap('Gallery');
    await tap('Save');
    expect(await screen.findByText(/^Could not open this photo/)).toBeOnTheScreen();
  });

  test('without location permission the place is the profile’s city', async () => {
    const permissions = { getStatus: async () => 'denied' };
    const { api } = await renderForm({ adapters: { permissions } });
    await tap('Gallery');
    await tap('Save');
    expect(api.listBodies(CREATE)).toMatchObject([{ cityCode: PROFILE.cityCode }]);
  });

  test('a failed position lookup is reported', async () => {
    await renderForm({ adapters: { location: { getPosition: failToConnect } } });
    expect(await screen.findByText(/^Could not find your location/)).toBeOnTheScreen();
  });

  test('a chosen city replaces the position', async () => {
    const { api } = await renderForm();
    await tap('Gallery');
    await tap('Location: My location');
    await tap('Search for a city');
    await tap('Santos, SP');
    await tap('Save');
    expect(api.listBodies(CREATE)).toMatchObject([{ cityCode: SANTOS.code }]);
  });

  test('the prefilled place does not count as a change', async () => {
    const { destinations } = await renderForm();
    await screen.findByText('My location');
    await tap('Back');
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });

  test('offline, it is saved on the phone', async () => {
    const { api } = await renderForm({ adapters: { network: { isConnected: false } } });
    await tap('Gallery');
    await tap('Save');
    await screen.findByText(/^Saved on your phone/);
    expect(api.listRequests(CREATE)).toEqual([]);
  });

  test('a caption edit keeps the stored photo and place', async () => {
    const { api } = await renderForm({ params: { checkin: CHECKIN } });
    await fillField('Caption', 'Praia');
    await tap('Save');
    expect(api.listBodies(UPDATE)).toEqual([{ caption: 'Praia', photoId: 'photo-1' }]);
  });

  test('an edit of a queued check-in keeps its id and time', async () => {
    const { api } = await renderQueuedForm();
    await tap('Save');
    expect(api.listRequests(UPDATE)).toMatchObject([
      { url: '/checkins/queued-1', body: QUEUED_ITEM.body },
    ]);
  });

  test('a caption edit of a queued check-in keeps its photo', async () => {
    const { api } = await renderQueuedForm();
    await fillField('Caption', 'Praia');
    await tap('Save');
    expect(api.listBodies(UPDATE)).toMatchObject([{ caption: 'Praia', photoId: 'photo-2' }]);
  });

  test('a rejected check-in opens with its reason', async () => {
    await renderQueuedForm({ error: { code: 'photo_unreadable', params: {} } });
    expect(await screen.findByText(/^Could not open this photo/)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  const LOCAL_URI = 'file:///cache/guidao-photo-1.jpg';
  const renderDetail = (options) =>
    renderScreen(CheckinDetailScreen, { api: API, params: { checkinId: CHECKIN.id }, ...options });

  test('Share passes the stored photo to the share sheet', async () => {
    const { adapters } = await renderDetail();
    await tap('Share');
    expect(adapters.sharing.shareFile.mock.calls).toEqual([
      [{ uri: LOCAL_URI, mimeType: 'image/jpeg' }],
    ]);
  });

  test('a failed download is reported', async () => {
    await renderDetail({ adapters: { sharing: { downloadFile: failToConnect } } });
    await tap('Share');
    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  test('Post to club opens the post form with the photo and caption', async () => {
    const { destinations } = await renderDetail();
    await tap('Post to club');
    expect(destinations).toMatchObject([
      { name: 'PostForm', params: { text: 'Pôr do sol', photo: { uri: LOCAL_URI } } },
    ]);
  });

  test('a check-in beyond the loaded pages is fetched', async () => {
    await renderDetail({
      api: { 'GET /checkins': buildPage([]), 'GET /checkins/{checkinId}': CHECKIN },
    });
    expect(await screen.findByText('Pôr do sol')).toBeOnTheScreen();
  });

  test('a confirmed deletion closes it', async () => {
    const { destinations } = await renderDetail();
    await tap('More options');
    await tap('Delete check-in');
    await tap('Delete');
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });
});

describe('grid', () => {
  test('a tile opens its check-in', async () => {
    const { destinations } = await renderScreen(CheckinsScreen, { api: API });
    await tap(/Santos, SP/);
    expect(destinations).toEqual([{ name: 'CheckinDetail', params: { checkinId: CHECKIN.id } }]);
  });

  test('an empty grid invites the first check-in', async () => {
    await renderScreen(CheckinsScreen, { api: { 'GET /checkins': buildPage([]) } });
    expect(await screen.findByText('Your road album')).toBeOnTheScreen();
  });
});
