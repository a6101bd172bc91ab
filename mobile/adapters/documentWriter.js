import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

const A4_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 40;
// iOS takes its margins from the print options, and Android from CSS.
const IOS_MARGINS = {
  top: MARGIN_POINTS,
  right: MARGIN_POINTS,
  bottom: MARGIN_POINTS,
  left: MARGIN_POINTS,
};

export default {
  /** The value for the `@page` margin of the HTML that writePdf receives. */
  cssPageMargin: Platform.OS === 'ios' ? '0' : `${MARGIN_POINTS}pt`,

  /** Prints html on A4 to the cache directory as `name`, replacing that file; returns its URI. */
  async writePdf({ html, name }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGINS });
    const file = new File(Paths.cache, name);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },
};
