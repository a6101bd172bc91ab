import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useCodeScan from './useCodeScan';
import Viewfinder from './Viewfinder';
import Banner from '../../components/Banner';
import Text from '../../components/Text';
import useAdapters from '../../hooks/useAdapters';
import { translateError } from '../../i18n/translateError';

// Scanning the same code again cannot change these results, and a new code needs no tap.
const FINAL_ERROR_CODES = ['qr_expired', 'qr_invalid', 'qr_unrelated'];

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
          action={
            !FINAL_ERROR_CODES.includes(error.code) && {
              label: t('identity.scanner.scanAgain'),
              onPress: reset,
            }
          }
        />
      ) : (
        <Text isCentered>{t(`identity.scanner.${isVerifying ? 'verifying' : 'hint'}`)}</Text>
      )}
    </>
  );
}
