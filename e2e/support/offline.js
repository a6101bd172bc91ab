const { API_URL } = require('../ports');
const { chooseFiles, fillField, findText, tap } = require('./app');
const { createImageFile, createPdfFile } = require('./files');

const API_PATTERN = `${API_URL}/**`;
const PDF_FILES = [createPdfFile('nota-1.pdf'), createPdfFile('nota-2.pdf')];

/** Fails every API request. Unlike setOffline, it lets the page reload. */
function blockApi(page) {
  return page.route(API_PATTERN, (route) => route.abort());
}

function unblockApi(page) {
  return page.unroute(API_PATTERN);
}

/** Leaves for an empty page of the same origin, where the app's storage is still accessible. */
async function closeApp(page) {
  await page.route('/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/closed');
}

/**
 * Lets each create request that matches urlPattern reach the server, and drops its response when
 * shouldDrop(requestNumber) is true. Resolves to `{ sentCount, droppedCount }`, which it updates.
 */
async function dropResponses(page, urlPattern, shouldDrop) {
  // Playwright cannot replay a multipart body, so the response is intercepted through DevTools.
  const session = await page.context().newCDPSession(page);
  const counts = { sentCount: 0, droppedCount: 0 };
  session.on('Fetch.requestPaused', ({ requestId, responseStatusCode }) => {
    const isCreated = responseStatusCode === 201;
    if (isCreated) counts.sentCount += 1;
    const isDropped = isCreated && shouldDrop(counts.sentCount);
    if (isDropped) counts.droppedCount += 1;
    const command = isDropped
      ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : session.send('Fetch.continueRequest', { requestId });
    // The app may have aborted the request, or the test may have ended.
    command.catch(() => {});
  });
  await session.send('Fetch.enable', { patterns: [{ urlPattern, requestStage: 'Response' }] });
  return counts;
}

/** Saves an oil change with two PDFs and a photo, starting from the garage. */
async function saveEntryWithFiles(page, km = '5.000') {
  await tap(page, 'Manutenção');
  await tap(page, 'Óleo', 'checkbox');
  await fillField(page, 'Quilometragem', km);
  await tap(page, 'Anexar');
  await chooseFiles(page, 'Escolher arquivo', PDF_FILES);
  await tap(page, 'Anexar');
  await chooseFiles(page, 'Escolher da galeria', [createImageFile('foto.png', 400, 300)]);
  await findText(page, '3 de 10').waitFor();
  await tap(page, 'Salvar');
  await findText(page, 'Salvo no celular').waitFor();
}

module.exports = { blockApi, closeApp, dropResponses, PDF_FILES, saveEntryWithFiles, unblockApi };
