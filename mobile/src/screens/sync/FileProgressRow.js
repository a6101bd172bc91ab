import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

/** `fraction` is 0 to 1 while the file uploads, and null otherwise. */
export default function FileProgressRow({ file, isUploaded, fraction }) {
  const { t } = useTranslation();
  const isUploading = !isUploaded && fraction !== null;
  const idleStatus = t(isUploaded ? 'offline.fileSent' : 'offline.fileWaiting');
  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Icon
          name={file.kind === 'pdf' ? 'file-document-outline' : 'image-outline'}
          tone="neutral"
          size={18}
        />
        <Stack grows>
          <Text variant="caption" numberOfLines={1}>
            {file.name}
          </Text>
        </Stack>
        <Text variant="captionStrong" tone={isUploaded ? 'success' : 'neutral'}>
          {isUploading
            ? t('offline.filePercent', { percent: Math.floor(fraction * 100) })
            : idleStatus}
        </Text>
      </Row>
      {isUploading && <ProgressBar fraction={fraction} />}
    </Stack>
  );
}
