import { Image } from 'expo-image';
import { useMemo } from 'react';

import { buildImageSource } from '../api/media';

/** A stored or local image, cached on disk. It is decorative unless it has `alt`. */
export default function MediaImage({ file, isThumbnail = true, alt = '', ...props }) {
  const { uri, path, thumbnailPath } = file;
  const source = useMemo(
    () => buildImageSource({ uri, path, thumbnailPath }, isThumbnail),
    [uri, path, thumbnailPath, isThumbnail],
  );
  return (
    <Image
      source={source}
      accessibilityLabel={alt}
      recyclingKey={file.id}
      cachePolicy="memory-disk"
      contentFit="cover"
      transition={150}
      {...props}
    />
  );
}
