import { useTranslation } from 'react-i18next';

import useAdapters from './useAdapters';
import usePermission from './usePermission';
import { chooseAction, showToast } from '../stores/overlays';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/**
 * Returns pickFiles({ maxCount, acceptsPdf }), which asks for a source and resolves to local files
 * `{ id, kind, name, uri }`. Images are JPEG. A refused file is reported and left out.
 */
export default function useFilePicker() {
  const { t } = useTranslation();
  const { ids, pickers } = useAdapters();
  const cameraPermission = usePermission('camera');

  async function pickFromSource(maxCount, acceptsPdf) {
    const source = await chooseAction({
      title: t(acceptsPdf ? 'media.attachTitle' : 'media.photoTitle'),
      actions: [
        { value: 'camera', icon: 'camera-outline', label: t('media.camera') },
        { value: 'gallery', icon: 'image-multiple-outline', label: t('media.gallery') },
        acceptsPdf && { value: 'files', icon: 'file-document-outline', label: t('media.files') },
      ],
    });
    if (source === 'camera') return (await cameraPermission.request()) ? pickers.takePhoto() : [];
    if (source === 'gallery') return pickers.pickPhotos(maxCount);
    if (source === 'files') return pickers.pickDocuments();
    return [];
  }

  async function prepareFile({ kind, uri, name, sizeBytes }) {
    if (kind === 'pdf') {
      if (sizeBytes > MAX_FILE_BYTES) {
        showToast(t('media.tooLarge', { name }), 'danger');
        return null;
      }
      return { id: ids.createId(), kind, name, uri };
    }
    const baseName = name?.replace(/\.\w+$/, '') || t('media.defaultPhotoName');
    try {
      const jpegUri = await pickers.convertToJpeg(uri);
      return { id: ids.createId(), kind, name: `${baseName}.jpg`, uri: jpegUri };
    } catch {
      showToast(t('media.unreadable', { name: name ?? baseName }), 'danger');
      return null;
    }
  }

  return async function pickFiles({ maxCount, acceptsPdf = false }) {
    const pickedFiles = await pickFromSource(maxCount, acceptsPdf);
    if (pickedFiles.length > maxCount) {
      showToast(t('media.tooMany', { count: maxCount }), 'warning');
    }
    const files = [];
    // One at a time: decoding several camera photos at once can exhaust the memory of a phone.
    for (const pickedFile of pickedFiles.slice(0, maxCount)) {
      files.push(await prepareFile(pickedFile));
    }
    return files.filter(Boolean);
  };
}
