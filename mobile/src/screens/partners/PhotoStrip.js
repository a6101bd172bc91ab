import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import MediaImage from '../../components/MediaImage';
import Touchable from '../../components/Touchable';
import { createStyles, radii, spacing } from '../../theme';

export default function PhotoStrip({ photos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.photos}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('partners.openPhoto', { number: index + 1, total: photos.length })}
          style={styles.photo}
          onPress={() => navigation.navigate('MediaViewer', { files: photos, index })}
        >
          <MediaImage file={photo} style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  photos: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  photo: {
    width: 160,
    height: 120,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
