import ApiError from './ApiError';
import { buildApiUrl, buildAuthHeaders } from './client';

/** Downloads the GPX file at the API `path` as `name`, and returns its local URI. */
export async function downloadGpx(sharing, path, name) {
  const request = { url: buildApiUrl(path), headers: buildAuthHeaders(), name };
  try {
    return await sharing.downloadFile(request);
  } catch (cause) {
    throw new ApiError({ code: 'network', message: `GET ${path} failed: ${cause.message}` });
  }
}
