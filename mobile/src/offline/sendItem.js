import ApiError from '../api/ApiError';
import { sendRequest } from '../api/client';
import { uploadFile } from '../api/media';

/** The file was attached to a stored record, so the server has it already. */
export const isStoredFile = (file) => Boolean(file.path);

function buildBody({ body, files, filesField }) {
  if (!filesField) return body;
  const fileIds = files.map((file) => file.id);
  return { ...body, [filesField]: filesField.endsWith('Ids') ? fileIds : fileIds[0] };
}

/**
 * Uploads the remaining files of a queue item, creates its record, and resolves to the record.
 * Every request carries a client-generated id, so any of them can be repeated.
 */
export default async function sendItem(item, { uploads, signal, onProgress, onFileUploaded }) {
  for (const file of item.files) {
    if (isStoredFile(file) || item.uploadedFileIds.includes(file.id)) continue;
    if (!file.uri) {
      const message = `The copy of file id=${file.id} is missing.`;
      throw new ApiError({
        code: 'file_missing',
        message,
        params: { name: file.name },
        status: 410,
      });
    }
    onProgress({ fileId: file.id, fraction: 0 });
    await uploadFile(uploads, file, {
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress({ fileId: file.id, fraction: progress }),
    });
    await onFileUploaded(file.id);
  }

  const { id, ...body } = buildBody(item);
  const record = await sendRequest(item.route, {
    path: item.path,
    body: { ...body, id: item.id },
    signal,
  });
  if (!item.update) return record;
  // If an earlier version arrived and its response was lost, the create request changed nothing.
  return sendRequest(item.update.route, { path: item.update.path, body, signal });
}
