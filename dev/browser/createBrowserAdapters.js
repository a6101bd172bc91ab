import haptics from '@guidao/mobile/adapters/haptics';
import ids from '@guidao/mobile/adapters/ids';
import locale from '@guidao/mobile/adapters/locale';
import splashScreen from '@guidao/mobile/adapters/splashScreen';

import crashReports from './crashReports';
import datePicker from './datePicker';
import documentWriter from './documentWriter';
import fileStore from './fileStore';
import links from './links';
import location from './location';
import maps from './maps';
import network from './network';
import notifications from './notifications';
import pdfs from './pdfs';
import permissions from './permissions';
import photoEditor from './photoEditor';
import pickers from './pickers';
import scanner from './scanner';
import secureStore from './secureStore';
import sharing from './sharing';
import sockets from './sockets';
import uploads from './uploads';

/** Returns the adapters of the browser preview. A device adapter is reused where it works. */
export default function createBrowserAdapters() {
  return {
    crashReports,
    datePicker,
    documentWriter,
    fileStore,
    haptics,
    ids,
    links,
    locale,
    location,
    maps,
    network,
    notifications,
    pdfs,
    permissions,
    photoEditor,
    pickers,
    scanner,
    secureStore,
    sharing,
    sockets,
    splashScreen,
    uploads,
  };
}
