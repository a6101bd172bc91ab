import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import describeItem from './describeItem';
import FileProgressRow from './FileProgressRow';
import { useBikes } from '../../api/bikes';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { translateError } from '../../i18n/translateError';
import { isStoredFile } from '../../offline/sendItem';
import useDiscardItem from '../../offline/useDiscardItem';

/** `progress` is `{ fileId, fraction }` while the item is being sent. */
export default function QueueItemCard({ item, progress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bike = useBikes().data?.find(({ id }) => id === item.path?.bikeId);
  const discardItem = useDiscardItem(item.id);
  const { editRoute, error, files } = item;

  return (
    <Card>
      <ListRow
        {...describeItem(item, bike)}
        trailing={
          <IconButton
            isPlain
            icon="trash-can-outline"
            tone="neutral"
            label={t('offline.discard')}
            onPress={discardItem}
          />
        }
      />
      {error && <Banner tone="danger" message={translateError(error)} />}
      {files.length > 0 && (
        <Stack gap="sm">
          {files.map((file) => (
            <FileProgressRow
              key={file.id}
              file={file}
              isUploaded={isStoredFile(file) || item.uploadedFileIds.includes(file.id)}
              fraction={progress?.fileId === file.id ? progress.fraction : null}
            />
          ))}
        </Stack>
      )}
      <Divider />
      <Row wraps gap="sm" justify="space-between">
        <PendingBadge item={item} />
        {editRoute && (
          <Button
            isCompact
            variant={error ? 'strong' : 'outline'}
            icon="pencil-outline"
            label={t(error ? 'offline.fix' : 'common.edit')}
            onPress={() =>
              navigation.navigate(editRoute.name, { ...editRoute.params, queuedItem: item })
            }
          />
        )}
      </Row>
    </Card>
  );
}
