import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import MediaImage from '../../components/MediaImage';
import Touchable from '../../components/Touchable';
import { createStyles, radii } from '../../theme';

/** A cropped photo that opens in the viewer. A thumbnail would be blurred at this width. */
export default function PostPhoto({ photo, author }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const title = t('clubs.post.photoOf', { name: author.name });
  return (
    <Touchable
      aria-label={title}
      style={styles.frame}
      onPress={() =>
        navigation.navigate('MediaViewer', { files: [{ ...photo, name: title }], index: 0 })
      }
    >
      <MediaImage file={photo} isThumbnail={false} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
