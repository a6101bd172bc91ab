import { StyleSheet, View } from 'react-native';

import { createStyles } from '../theme';
import BikeIllustration from './BikeIllustration';
import MediaImage from './MediaImage';
import RadialGlow from './RadialGlow';
import { SPOTLIGHT } from '../theme/colors';

const ILLUSTRATION_WIDTH_PER_HEIGHT = 1.5;
const MAX_THUMBNAIL_HEIGHT = 120;

/** The bike's first photo, over an illustration in its body style and colour. */
export default function BikePicture({ bike, height, style }) {
  const styles = useStyles();
  const photo = bike.photos?.[0];
  return (
    <View style={[styles.picture, { height }, style]}>
      <RadialGlow color={SPOTLIGHT} radius="72%" />
      <BikeIllustration
        bodyStyle={bike.bodyStyle}
        colour={bike.colour}
        width={height * ILLUSTRATION_WIDTH_PER_HEIGHT}
      />
      {photo && (
        <MediaImage
          file={photo}
          isThumbnail={height <= MAX_THUMBNAIL_HEIGHT}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceInverse,
  },
}));
