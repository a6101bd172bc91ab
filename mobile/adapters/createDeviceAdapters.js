import datePicker from './datePicker';
import haptics from './haptics';
import ids from './ids';
import locale from './locale';
import pdfs from './pdfs';
import permissions from './permissions';
import pickers from './pickers';
import secureStore from './secureStore';
import splashScreen from './splashScreen';
import uploads from './uploads';

/** Returns the device capabilities that App receives and useAdapters() exposes. */
export default function createDeviceAdapters() {
  return {
    datePicker,
    haptics,
    ids,
    locale,
    pdfs,
    permissions,
    pickers,
    secureStore,
    splashScreen,
    uploads,
  };
}
