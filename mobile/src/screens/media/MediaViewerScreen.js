import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PdfView from './PdfView';
import ZoomableImage from './ZoomableImage';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { ThemeProvider } from '../../theme';

/** Params: stored or local `files`, and the `index` of the first one to show. */
export default function MediaViewerScreen({ route }) {
  const { t } = useTranslation();
  const { files } = route.params;
  const [index, setIndex] = useState(route.params.index);
  const file = files[index];
  const FileView = file.kind === 'pdf' ? PdfView : ZoomableImage;
  const moveBy = (offset) => setIndex((index + offset + files.length) % files.length);

  return (
    <ThemeProvider name="dark">
      <Screen
        title={file.name}
        isScrollable={false}
        footer={
          files.length > 1 && (
            <Row justify="space-between">
              <IconButton
                icon="chevron-left"
                label={t('media.previous')}
                onPress={() => moveBy(-1)}
              />
              <Text>{t('media.position', { position: index + 1, total: files.length })}</Text>
              <IconButton icon="chevron-right" label={t('media.next')} onPress={() => moveBy(1)} />
            </Row>
          )
        }
      >
        <FileView key={file.id} file={file} />
      </Screen>
    </ThemeProvider>
  );
}
