import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CheckinPhoto from './CheckinPhoto';
import { useCheckins } from '../../api/checkins';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { spacing } from '../../theme';

export default function CheckinsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('checkins.listTitle')}
      subtitle={t('checkins.private')}
      isScrollable={false}
      footer={
        <Button
          icon="camera-plus-outline"
          label={t('checkins.newTitle')}
          onPress={() => navigation.navigate('CheckinForm')}
        />
      }
    >
      <QueryList
        query={useCheckins()}
        numColumns={2}
        skeletonHeights={[216, 216]}
        ItemSeparatorComponent={null}
        empty={
          <EmptyState
            icon="camera-marker-outline"
            title={t('checkins.emptyTitle')}
            message={t('checkins.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <View style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
            <CheckinPhoto
              isTile
              checkin={item}
              onPress={() => navigation.navigate('CheckinDetail', { checkinId: item.id })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  leftCell: { paddingBottom: spacing.sm, paddingRight: spacing.xs },
  rightCell: { paddingBottom: spacing.sm, paddingLeft: spacing.xs },
});
