import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import Icon from './Icon';
import MediaImage from './MediaImage';
import Text from './Text';
import Touchable from './Touchable';

export const FILE_TILE_HEIGHT = 96;

/** The thumbnail of an image, or the name of a PDF. */
export default function FileTile({ file, onPress, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <Touchable
        aria-label={t('media.open', { name: file.name })}
        style={styles.tile}
        onPress={onPress}
      >
        {file.kind === 'image' ? (
          <MediaImage file={file} style={StyleSheet.absoluteFill} />
        ) : (
          <>
            <Icon name="file-pdf-box" tone="danger" size={30} />
            <Text isCentered variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {file.name}
            </Text>
          </>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('media.remove', { name: file.name })}
          style={styles.removeTarget}
          onPress={onRemove}
        >
          <View style={styles.removeMark}>
            <Icon name="close" size={16} color={colors.background} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    height: FILE_TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  removeTarget: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.textPrimary },
}));
