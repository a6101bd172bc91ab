const { chooseFiles, fillField, findText, tap } = require('./app');
const { createImageFile } = require('./files');

async function openCommunityTile(page, name) {
  await tap(page, 'Comunidade', 'tab');
  await tap(page, name);
}

const openTripPlanner = (page) => openCommunityTile(page, /Planejar viagem/);
const openCheckinForm = (page) => openCommunityTile(page, /check-in/i);

/** Chooses a city such as "Santos, SP" in the place field whose name matches fieldName. */
async function chooseCity(page, fieldName, cityName) {
  await tap(page, fieldName);
  await tap(page, 'Buscar cidade');
  await page.getByLabel('Buscar cidade').fill(cityName);
  await tap(page, cityName);
}

/** Fills the open check-in form with a gallery photo and a caption. */
async function fillCheckin(page, caption, photo = createImageFile('estrada.png')) {
  await findText(page, 'São Paulo, SP').waitFor();
  await chooseFiles(page, 'Galeria', [photo]);
  await fillField(page, 'Legenda', caption);
}

module.exports = { chooseCity, fillCheckin, openCheckinForm, openTripPlanner };
