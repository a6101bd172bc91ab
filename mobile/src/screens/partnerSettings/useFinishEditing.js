import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import { showToast } from '../../stores/overlays';

/** Returns finishEditing(message), which confirms a save and closes the form. */
export default function useFinishEditing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  return function finishEditing(message = t('partnerSettings.saved')) {
    haptics.playSuccess();
    showToast(message);
    navigation.goBack();
  };
}
