import { screen } from '@testing-library/react-native';

import { PDF_FILE } from '../../../../test/garageFixtures';
import renderScreen, { tap } from '../../../../test/renderScreen';
import MediaViewerScreen from '../MediaViewerScreen';

const PHOTO = { id: 'media-2', kind: 'image', name: 'foto.jpg', path: '/media/media-2' };

function renderViewer(pdfs) {
  return renderScreen(MediaViewerScreen, {
    params: { files: [PDF_FILE, PHOTO], index: 0 },
    adapters: { pdfs },
  });
}

test('without an in-app viewer, a PDF opens in another app', async () => {
  const { adapters } = await renderViewer();
  await screen.findByText('PDF ready to open');
  expect(adapters.pdfs.openExternally).toHaveBeenCalledWith('file:///cache/media-1.pdf');
});

test('a failed download can be retried', async () => {
  await renderViewer({
    download: jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue('file:///a'),
  });
  await tap('Try again');
  expect(await screen.findByText('PDF ready to open')).toBeOnTheScreen();
});

test('an image is requested with the token', async () => {
  await renderViewer();
  await tap('Next file');
  expect(screen.getByLabelText('foto.jpg').props.source).toMatchObject([
    { uri: 'https://api.test/media/media-2', headers: { Authorization: 'Bearer token-1' } },
  ]);
});
