import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

const SHORT_SIDE_PIXELS = 1080;
const JPEG_QUALITY = 0.85;

/**
 * @typedef {object} PickedFile
 * @property {'image' | 'pdf'} kind
 * @property {string} uri
 * @property {string | null} name
 * @property {number} [sizeBytes]
 */

function convertImageResult(result) {
  const assets = result.canceled ? [] : result.assets;
  return assets.map((asset) => ({ kind: 'image', uri: asset.uri, name: asset.fileName ?? null }));
}

/** Each picker resolves to PickedFile[], which is empty when the user cancels. */
export default {
  takePhoto: async () => convertImageResult(await launchCameraAsync({ mediaTypes: ['images'] })),

  /** The system photo picker needs no permission. */
  pickPhotos: async (maxCount) =>
    convertImageResult(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),

  async pickDocuments() {
    const result = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: true,
      copyToCacheDirectory: true,
    });
    return (result.canceled ? [] : result.assets).map((asset) => ({
      kind: asset.mimeType?.startsWith('image/') ? 'image' : 'pdf',
      uri: asset.uri,
      name: asset.name,
      sizeBytes: asset.size,
    }));
  },

  /** Re-encodes any image that the device can decode, HEIC included, and returns the JPEG's URI. */
  async convertToJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    if (Math.min(original.width, original.height) > SHORT_SIDE_PIXELS) {
      const shortSide = original.width < original.height ? 'width' : 'height';
      context.resize({ [shortSide]: SHORT_SIDE_PIXELS });
    }
    const resized = await context.renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded camera photo holds tens of megabytes until it is released.
    [original, resized, context].forEach((nativeObject) => nativeObject.release());
    return result.uri;
  },
};
