import billing from './billing';
import crashReports from './crashReports';
import datePicker from './datePicker';
import documentWriter from './documentWriter';
import fileStore from './fileStore';
import haptics from './haptics';
import ids from './ids';
import links from './links';
import locale from './locale';
import location from './location';
import maps from './maps';
import network from './network';
import notifications from './notifications';
import pdfs from './pdfs';
import permissions from './permissions';
import photoEditor from './photoEditor';
import pickers from './pickers';
import pushGateway from './pushGateway';
import scanner from './scanner';
import secureStore from './secureStore';
import sharing from './sharing';
import sockets from './sockets';
import splashScreen from './splashScreen';
import uploads from './uploads';

/** Returns the device capabilities that App receives and useAdapters() exposes. */
export default function createDeviceAdapters() {
  return {
    billing,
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
    pushGateway,
    scanner,
    secureStore,
    sharing,
    sockets,
    splashScreen,
    uploads,
  };
}
