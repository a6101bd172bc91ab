import { buildApiUrl, buildAuthHeaders, sendRequest } from './client';

const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * A file in a form is either stored ({@link import('./schema').MediaPublic}, with `path`) or local
 * (`{ id, kind, name, uri }`). A local file keeps its id on the server.
 */
const uploadedIds = new Set();

export async function uploadFile(uploads, file, options) {
  const body = new FormData();
  body.append('id', file.id);
  body.append('name', file.name);
  body.append('file', await uploads.createFilePart(file));
  return sendRequest('POST /media', {
    body,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    ...options,
  });
}

/** Uploads the local files that an earlier attempt has not, and returns the ids of all files. */
export async function uploadFiles(uploads, files) {
  for (const file of files) {
    if (file.uri && !uploadedIds.has(file.id)) {
      await uploadFile(uploads, file);
      uploadedIds.add(file.id);
    }
  }
  return files.map((file) => file.id);
}

/** Returns the expo-image source of a stored or local image. */
export function buildImageSource({ uri, path, thumbnailPath }, isThumbnail) {
  if (uri) return { uri };
  const imagePath = isThumbnail ? thumbnailPath : path;
  return { uri: buildApiUrl(imagePath), headers: buildAuthHeaders(), cacheKey: imagePath };
}

/** Returns the local URI of a stored or local PDF. */
export async function downloadPdf(pdfs, { id, uri, path }) {
  return uri ?? pdfs.download({ id, url: buildApiUrl(path), headers: buildAuthHeaders() });
}
