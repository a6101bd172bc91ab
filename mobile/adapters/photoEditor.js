import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.9;

/** Returns the largest rectangle of `image` that has the aspect ratio of `size`. */
function computeCrop(image, size, alignment) {
  const scale = Math.min(image.width / size.width, image.height / size.height);
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  return {
    originX: Math.round((image.width - width) * alignment),
    originY: Math.round((image.height - height) * alignment),
    width,
    height,
  };
}

export default {
  /**
   * Crops and scales an image to `size` ({ width, height }), and returns the URI of a JPEG with no
   * metadata. `alignment` places the crop on the axis that overflows, from 0 (start) to 1 (end).
   */
  async cropToJpeg(uri, size, alignment) {
    const context = ImageManipulator.manipulate(uri);
    // The rendered size has the EXIF orientation applied; the size from a picker may not.
    const original = await context.renderAsync();
    context.crop(computeCrop(original, size, alignment));
    context.resize(size);
    const cropped = await context.renderAsync();
    const result = await cropped.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    [original, cropped, context].forEach((nativeObject) => nativeObject.release());
    return result.uri;
  },
};
