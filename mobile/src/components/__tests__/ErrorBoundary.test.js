import { useQueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { renderApp, tap } from '../../../test/renderScreen';
import Text from '../Text';

const RENDER_ERROR = new Error('render failed');

function Content({ shouldThrow }) {
  if (shouldThrow(useQueryClient())) throw RENDER_ERROR;
  return <Text>Content</Text>;
}

const renderContent = (shouldThrow) =>
  renderApp({ children: <Content shouldThrow={shouldThrow} /> });

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a render error is reported with its component stack', async () => {
  const { adapters } = await renderContent(() => true);
  expect(adapters.crashReports.reportError).toHaveBeenCalledWith(
    RENDER_ERROR,
    expect.stringContaining('ErrorBoundary.test.js'),
  );
});

test('the way back renders the app again', async () => {
  const shouldThrow = jest.fn(() => true);
  await renderContent(shouldThrow);
  shouldThrow.mockReturnValue(false);
  await tap('Back to the start');
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('a repeated crash clears the cached data that may cause it', async () => {
  const shouldThrow = jest.fn((queryClient) => queryClient.setQueryData(['broken'], true));
  await renderContent(shouldThrow);
  shouldThrow.mockImplementation((queryClient) => queryClient.getQueryData(['broken']));
  await tap('Back to the start');
  await tap('Back to the start');
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
