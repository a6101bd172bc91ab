import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CheckinMenuButton from './CheckinMenuButton';
import CheckinPhoto from './CheckinPhoto';
import { downloadCheckinPhoto, useCheckin } from '../../api/checkins';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { translateError } from '../../i18n/translateError';

/** Params: `checkinId`, of a stored or a queued check-in. */
export default function CheckinDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useCheckin(route.params.checkinId);
  return (
    <RecordLoader query={query} title={t('checkins.title')}>
      {(checkin) => (
        <Screen
          title={t('checkins.title')}
          actions={!checkin.queuedItem && <CheckinMenuButton checkin={checkin} />}
          footer={<ShareBar checkin={checkin} />}
          onRefresh={query.refetch}
        >
          {checkin.queuedItem && <QueueNotice item={checkin.queuedItem} />}
          <CheckinPhoto
            checkin={checkin}
            onPress={() => navigation.navigate('MediaViewer', { files: [checkin.photo], index: 0 })}
          />
          {checkin.caption !== '' && <Text selectable>{checkin.caption}</Text>}
          <Card>
            <ListRow
              icon="view-grid-outline"
              title={t('checkins.viewAll')}
              subtitle={t('checkins.private')}
              onPress={() => navigation.popTo('Checkins')}
            />
          </Card>
        </Screen>
      )}
    </RecordLoader>
  );
}

function QueueNotice({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone={item.error ? 'danger' : 'warning'}
      icon={item.error ? 'alert-circle-outline' : 'cloud-clock-outline'}
      message={item.error ? translateError(item.error) : t('checkins.queued')}
      action={{ label: t('checkins.viewQueue'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}

function ShareBar({ checkin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ids, sharing } = useAdapters();
  const isQueued = Boolean(checkin.queuedItem);

  const share = useAction(async () => {
    const uri = await downloadCheckinPhoto(sharing, checkin);
    await sharing.shareFile({ uri, mimeType: 'image/jpeg' });
  });
  // The post gets its own copy, so the check-in stays private and can be deleted separately.
  const postToClub = useAction(async () => {
    const uri = await downloadCheckinPhoto(sharing, checkin);
    const photo = { id: ids.createId(), kind: 'image', name: checkin.photo.name, uri };
    navigation.navigate('PostForm', { text: checkin.caption, photo });
  });

  return (
    <Row wraps gap="sm" align="stretch">
      <Button
        grows
        isCompact
        variant="outline"
        icon="account-group-outline"
        label={t('checkins.postToClub')}
        isDisabled={isQueued}
        isLoading={postToClub.isRunning}
        onPress={postToClub.run}
      />
      <Button
        grows
        isCompact
        icon="share-variant-outline"
        label={t('checkins.share')}
        isDisabled={isQueued}
        isLoading={share.isRunning}
        onPress={share.run}
      />
    </Row>
  );
}
