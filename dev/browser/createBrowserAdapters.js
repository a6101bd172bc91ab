import haptics from '@guidao/mobile/adapters/haptics';
import ids from '@guidao/mobile/adapters/ids';
import locale from '@guidao/mobile/adapters/locale';
import splashScreen from '@guidao/mobile/adapters/splashScreen';

import datePicker from './datePicker';
import pdfs from './pdfs';
import permissions from './permissions';
import pickers from './pickers';
import secureStore from './secureStore';
import uploads from './uploads';

/** Returns the adapters of the browser preview. A device adapter is reused where it works. */
export default function createBrowserAdapters() {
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
