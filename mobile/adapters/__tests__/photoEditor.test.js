import { ImageManipulator } from 'expo-image-manipulator';

import photoEditor from '../photoEditor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SIZE = { width: 1080, height: 1350 };

function mockImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///result.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [3000, 4000, 0.5, { originX: 0, originY: 125, width: 3000, height: 3750 }],
  [4000, 3000, 0.5, { originX: 800, originY: 0, width: 2400, height: 3000 }],
  [4000, 3000, 0, { originX: 0, originY: 0, width: 2400, height: 3000 }],
  [4000, 3000, 1, { originX: 1600, originY: 0, width: 2400, height: 3000 }],
  [400, 500, 0.5, { originX: 0, originY: 0, width: 400, height: 500 }],
])(
  'a %i x %i image aligned at %d is cropped to 4:5',
  async (width, height, alignment, expected) => {
    const context = mockImage(width, height);
    await photoEditor.cropToJpeg('file:///photo.heic', SIZE, alignment);
    expect(context.crop).toHaveBeenCalledWith(expected);
  },
);

test('the result is a JPEG of the requested size', async () => {
  const context = mockImage(4000, 3000);
  expect(await photoEditor.cropToJpeg('file:///photo.heic', SIZE, 0.5)).toBe('file:///result.jpeg');
  expect(context.resize).toHaveBeenCalledWith(SIZE);
});
