import { Modal } from 'react-native';

import SheetPanel from './SheetPanel';

/**
 * A bottom sheet with custom content and no text input; mount it to open it.
 * For a question or a menu, use confirmAction or chooseAction from stores/overlays.js.
 */
export default function Sheet(props) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </Modal>
  );
}
