const { PNG } = require('pngjs');

function createPdfFile(name) {
  const content = `%PDF-1.4\n% ${name}\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n`;
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(content) };
}

/** Returns a colour gradient. */
function createImageFile(name, width = 1600, height = 1200) {
  const image = new PNG({ width, height });
  for (let index = 0; index < width * height; index += 1) {
    const [x, y] = [index % width, Math.floor(index / width)];
    image.data.set(
      [255 - (120 * y) / height, 60 + (110 * x) / width, (150 * y) / height, 255],
      index * 4,
    );
  }
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(image) };
}

module.exports = { createImageFile, createPdfFile };
