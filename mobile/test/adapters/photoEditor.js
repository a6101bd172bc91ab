export default function createPhotoEditor() {
  return {};
}
