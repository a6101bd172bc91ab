import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import useDiscardItem from '../../offline/useDiscardItem';

/** A header action that discards a queued record and closes its screen. */
export default function DiscardItemButton({ itemId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discardItem = useDiscardItem(itemId, () => navigation.goBack());
  return <IconButton icon="trash-can-outline" label={t('offline.discard')} onPress={discardItem} />;
}
