let idCount = 0;

/** Returns adapters whose functions are Jest mocks. renderScreen merges overrides into them. */
export default function createFakeAdapters() {
  const secureItems = new Map();
  return {
    datePicker: { Calendar: () => null, isDialog: false },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    ids: { createId: () => `id-${(idCount += 1)}` },
    locale: { getLanguageCode: () => 'en' },
    pdfs: {
      download: jest.fn(async ({ id }) => `file:///cache/${id}.pdf`),
      Viewer: null,
      openExternally: jest.fn(async () => {}),
    },
    permissions: { requestCamera: jest.fn(async () => true), openSettings: jest.fn() },
    pickers: {
      takePhoto: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      pickDocuments: jest.fn(async () => []),
      convertToJpeg: jest.fn(async (uri) => `${uri}.converted`),
    },
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
      removeItem: async (key) => secureItems.delete(key),
    },
    splashScreen: { keepVisible: jest.fn(), hide: jest.fn() },
    uploads: { createFilePart: jest.fn(async ({ uri }) => uri) },
  };
}
