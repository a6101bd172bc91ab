import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import useAction from '../../hooks/useAction';
import useFilePicker from '../../hooks/useFilePicker';
import { BORDER_WIDTH, createStyles, radii, spacing, useTheme } from '../../theme';
import FileGrid from '../FileGrid';
import { FILE_TILE_HEIGHT } from '../FileTile';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';

/** The form value is an array of stored or local files; see api/media.js. */
export default function FilesField({ name, label, hint, acceptsPdf, maxCount = 10 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const files = field.value;
  const pickFiles = useFilePicker();
  const addFiles = useAction(async () => {
    const newFiles = await pickFiles({ maxCount: maxCount - files.length, acceptsPdf });
    field.onChange([...getValues(name), ...newFiles]);
  });
  const addLabel = t(acceptsPdf ? 'media.attach' : 'media.addPhoto');

  return (
    <Field
      label={maxCount > 1 ? t('media.countLabel', { label, used: files.length, maxCount }) : label}
      hint={hint}
      error={fieldState.error}
    >
      <FileGrid
        files={files}
        onRemove={(removed) => field.onChange(files.filter((file) => file.id !== removed.id))}
      >
        {files.length < maxCount && (
          <Touchable
            aria-label={addLabel}
            disabled={addFiles.isRunning}
            style={styles.addTile}
            onPress={addFiles.run}
          >
            {addFiles.isRunning ? (
              <ActivityIndicator aria-hidden color={colors.textPrimary} />
            ) : (
              <Icon name={acceptsPdf ? 'paperclip' : 'camera-plus-outline'} size={26} />
            )}
            <Text isCentered variant="captionStrong" maxFontSizeMultiplier={1.4}>
              {addLabel}
            </Text>
          </Touchable>
        )}
      </FileGrid>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  addTile: {
    height: FILE_TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.button,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
