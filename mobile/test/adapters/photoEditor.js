export default function createPhotoEditor() {
  return { cropToJpeg: jest.fn(async (uri, _size, alignment) => `${uri}.cropped-${alignment}`) };
}
