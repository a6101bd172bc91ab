import createBilling from './adapters/billing';
import createCrashReports from './adapters/crashReports';
import createDocumentWriter from './adapters/documentWriter';
import createFileStore from './adapters/fileStore';
import createLinks from './adapters/links';
import createLocation from './adapters/location';
import createMaps from './adapters/maps';
import createNetwork from './adapters/network';
import createNotifications from './adapters/notifications';
import createPermissions from './adapters/permissions';
import createPhotoEditor from './adapters/photoEditor';
import createPushGateway from './adapters/pushGateway';
import createScanner from './adapters/scanner';
import createSharing from './adapters/sharing';
import createSockets from './adapters/sockets';

let idCount = 0;

/** Returns adapters whose functions are Jest mocks. renderScreen merges overrides into them. */
export default function createFakeAdapters() {
  const secureItems = new Map();
  return {
    billing: createBilling(),
    crashReports: createCrashReports(),
    documentWriter: createDocumentWriter(),
    fileStore: createFileStore(),
    links: createLinks(),
    location: createLocation(),
    maps: createMaps(),
    network: createNetwork(),
    notifications: createNotifications(),
    permissions: createPermissions(),
    photoEditor: createPhotoEditor(),
    pushGateway: createPushGateway(),
    scanner: createScanner(),
    sharing: createSharing(),
    sockets: createSockets(),
    datePicker: { Calendar: () => null, isDialog: false },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    ids: { createId: () => `id-${(idCount += 1)}` },
    locale: { getLanguageCode: () => 'en' },
    pdfs: {
      download: jest.fn(async ({ id }) => `file:///cache/${id}.pdf`),
      Viewer: null,
      openExternally: jest.fn(async () => {}),
    },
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
