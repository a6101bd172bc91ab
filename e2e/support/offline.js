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

/** Lets each matching POST reach the server, and drops the responses that shouldDrop(number) picks. */
function dropResponses(page, urlPattern, shouldDrop) {
  // Playwright cannot replay a multipart body, so the browser sends it and DevTools drops the response.
  return page
    .context()
    .newCDPSession(page)
    .then(async (session) => {
      const counts = { sent: 0, dropped: 0 };
      session.on('Fetch.requestPaused', ({ requestId, request, responseStatusCode }) => {
        const isStored = request.method === 'POST' && responseStatusCode === 201;
        counts.sent += Number(isStored);
        if (isStored && shouldDrop(counts.sent)) {
          counts.dropped += 1;
          return session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
        }
        return session.send('Fetch.continueRequest', { requestId });
      });
      await session.send('Fetch.enable', { patterns: [{ urlPattern, requestStage: 'Response' }] });
      return counts;
    });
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

module.exports = { blockApi, dropResponses, PDF_FILES, saveEntryWithFiles, unblockApi };
