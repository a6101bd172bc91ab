import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import documentWriter from '../documentWriter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static recordMove = jest.fn();

    constructor(...parts) {
      this.uri = parts.join('/');
    }

    async move(destination, options) {
      this.constructor.recordMove(this.uri, destination.uri, options);
    }
  },
}));

beforeEach(() => printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' }));

test('the HTML is printed on A4', async () => {
  await documentWriter.writePdf({ html: '<p>a</p>', name: 'a.pdf' });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>a</p>', width: 595, height: 842 }),
  );
});

test('the PDF replaces the cached file of that name', async () => {
  const uri = await documentWriter.writePdf({ html: '', name: 'a.pdf' });
  expect(uri).toBe('file:///cache/a.pdf');
  expect(File.recordMove).toHaveBeenCalledWith('file:///cache/Print/1.pdf', uri, {
    overwrite: true,
  });
});
