import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CameraPanel from './CameraPanel';
import Viewfinder from './Viewfinder';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PermissionNotice from '../../components/PermissionNotice';
import Screen from '../../components/Screen';
import usePermission from '../../hooks/usePermission';

export default function ScannerScreen({ navigation }) {
  const { t } = useTranslation();
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasCamera = permission.status === 'granted' && !hasCameraFailed;

  function renderBody() {
    // The camera is released while another screen covers this one.
    if (permission.isChecking || (hasCamera && !isFocused)) return <Viewfinder />;
    if (hasCamera) {
      return <CameraPanel isTorchOn={isTorchOn} onCameraError={() => setHasCameraFailed(true)} />;
    }
    return (
      <>
        <PermissionNotice name="camera" />
        <EmptyState
          icon={hasCameraFailed ? 'camera-off-outline' : 'form-textbox'}
          title={t(`identity.scanner.${hasCameraFailed ? 'cameraFailed' : 'noCameraTitle'}`)}
          message={t('identity.scanner.noCameraMessage')}
          action={
            hasCameraFailed && {
              label: t('common.retry'),
              onPress: () => setHasCameraFailed(false),
            }
          }
        />
      </>
    );
  }

  return (
    <Screen
      hasGradient
      title={t('identity.scanner.title')}
      actions={
        hasCamera && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            tone={isTorchOn ? 'accent' : undefined}
            label={t(`identity.scanner.${isTorchOn ? 'turnTorchOff' : 'turnTorchOn'}`)}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      footer={
        <>
          <Button
            icon="keyboard-outline"
            variant={hasCamera || permission.isChecking ? 'outline' : 'primary'}
            label={t('identity.scanner.typeCode')}
            onPress={() => navigation.navigate('BookingCode')}
          />
          <Button
            icon="gift-outline"
            variant="outline"
            label={t('identity.scanner.validateReward')}
            onPress={() => navigation.navigate('RewardCode')}
          />
        </>
      }
    >
      {renderBody()}
    </Screen>
  );
}
