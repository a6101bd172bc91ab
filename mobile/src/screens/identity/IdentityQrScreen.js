import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IdentityPass from './IdentityPass';
import PassCard from './PassCard';
import { useBikes } from '../../api/bikes';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';

export default function IdentityQrScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bikesQuery = useBikes();

  const emptyGarage = (
    <PassCard>
      <EmptyState
        icon="qrcode"
        title={t('identity.noBikeTitle')}
        message={t('identity.noBikeMessage')}
        action={{
          label: t('identity.addBike'),
          icon: 'plus',
          variant: 'primary',
          onPress: () => navigation.navigate('BikeForm'),
        }}
      />
    </PassCard>
  );

  return (
    <Screen
      hasGradient
      isTab
      title={t('common.tabs.IdentityQr')}
      actions={
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      }
    >
      {/* A tab's Screen leaves the bottom inset to the tab bar, which this screen covers. */}
      <Stack style={{ paddingBottom: insets.bottom }}>
        <QueryView query={bikesQuery} skeletonHeights={[460, 82]}>
          {(bikes) => (bikes.length > 0 ? <IdentityPass bikes={bikes} /> : emptyGarage)}
        </QueryView>
      </Stack>
    </Screen>
  );
}
