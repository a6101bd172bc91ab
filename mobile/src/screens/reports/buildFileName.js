import i18n from '../../i18n';

const MAX_MODEL_LENGTH = 40;

/** Returns a name such as "guidao-relatorio-cg-160.pdf". `kind` is a key of reports.fileNames. */
export default function buildFileName(kind, bike, extension) {
  const modelWords = bike.model
    .slice(0, MAX_MODEL_LENGTH)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  const words = ['guidao', i18n.t(`reports.fileNames.${kind}`), ...(modelWords ?? [])];
  return `${words.join('-')}.${extension}`;
}
