import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useCodeScan from './useCodeScan';
import Viewfinder from './Viewfinder';
import Banner from '../../components/Banner';
import Text from '../../components/Text';
import useAdapters from '../../hooks/useAdapters';
import { translateError } from '../../i18n/translateError';

export default function CameraPanel({ isTorchOn, onCameraError }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { QrCamera } = useAdapters().scanner;
  const { isVerifying, error, handleScan, reset } = useCodeScan((scan) => {
    // Staff may have left the screen while the request was in flight.
    if (navigation.isFocused()) navigation.replace('ScanResult', { scan });
  });

  return (
    <>
      <Viewfinder isVerifying={isVerifying} hasError={Boolean(error)}>
        <QrCamera isTorchOn={isTorchOn} onScan={handleScan} onError={onCameraError} />
      </Viewfinder>
      {error ? (
        <Banner
          tone="danger"
          title={translateError(error)}
          action={{ label: t('identity.scanner.scanAgain'), onPress: reset }}
        />
      ) : (
        <Text isCentered>{t(`identity.scanner.${isVerifying ? 'verifying' : 'hint'}`)}</Text>
      )}
    </>
  );
}
