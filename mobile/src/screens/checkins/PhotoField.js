import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CENTRE_ALIGNMENT, PHOTO_ASPECT_RATIO } from './photoFormat';
import Button from '../../components/Button';
import DarkCard from '../../components/DarkCard';
import FieldError from '../../components/form/FieldError';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import MediaImage from '../../components/MediaImage';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import usePermission from '../../hooks/usePermission';
import { createStyles, radii, spacing } from '../../theme';

const ASPECT_RATIO_TOLERANCE = 0.02;
const PREVIEW_WIDTH = 240;

/** The form value `photo` is a cropped file with an `id`, an uncropped `{ uri, alignment }`, or null. */
export default function PhotoField() {
  const { t } = useTranslation();
  const { pickers } = useAdapters();
  const cameraPermission = usePermission('camera');
  const { field, fieldState } = useController({ name: 'photo' });

  function selectPhoto([file]) {
    if (file) field.onChange({ uri: file.uri, alignment: CENTRE_ALIGNMENT });
  }

  const takePhoto = useAction(async () => {
    if (await cameraPermission.request()) selectPhoto(await pickers.takePhoto());
  });
  const pickPhoto = useAction(async () => selectPhoto(await pickers.pickPhotos(1)));
  const camera = { icon: 'camera-outline', label: t('checkins.camera'), onPress: takePhoto.run };
  const gallery = { icon: 'image-outline', label: t('checkins.gallery'), onPress: pickPhoto.run };

  return (
    <Stack gap="sm">
      {field.value ? (
        <PhotoPreview key={field.value.uri} photo={field.value} onChange={field.onChange}>
          <IconButton {...camera} />
          <IconButton {...gallery} />
        </PhotoPreview>
      ) : (
        <PhotoPrompt>
          <Button grows variant="strong" {...camera} />
          <Button grows variant="outline" {...gallery} />
        </PhotoPrompt>
      )}
      <FieldError error={fieldState.error} />
    </Stack>
  );
}

function PhotoPrompt({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <DarkCard hasGradient>
      <Stack gap="sm" style={styles.prompt}>
        <IconTile icon="camera-marker-outline" size={64} />
        <Text isCentered variant="subtitle">
          {t('checkins.promptTitle')}
        </Text>
        <Text isCentered tone="neutral">
          {t('checkins.promptMessage')}
        </Text>
      </Stack>
      <Row wraps gap="sm">
        {children}
      </Row>
    </DarkCard>
  );
}

/** Shows the part of the photo that the crop keeps, and lets the rider move it. */
function PhotoPreview({ photo, onChange, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(PHOTO_ASPECT_RATIO);
  const offset = `${100 * (photo.alignment ?? CENTRE_ALIGNMENT)}%`;
  const [start, end] = aspectRatio > PHOTO_ASPECT_RATIO ? ['left', 'right'] : ['top', 'bottom'];

  return (
    <Stack>
      <View style={styles.frame}>
        <MediaImage
          file={photo}
          isThumbnail={false}
          alt={t('checkins.photo')}
          contentPosition={{ left: offset, top: offset }}
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
        <Row gap="sm" style={styles.sources}>
          {children}
        </Row>
      </View>
      {Math.abs(aspectRatio - PHOTO_ASPECT_RATIO) > ASPECT_RATIO_TOLERANCE && (
        <SegmentedControl
          options={[
            { value: 0, label: t(`checkins.alignments.${start}`) },
            { value: CENTRE_ALIGNMENT, label: t('checkins.alignments.centre') },
            { value: 1, label: t(`checkins.alignments.${end}`) },
          ]}
          value={photo.alignment}
          onChange={(alignment) => onChange({ ...photo, alignment })}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  prompt: { alignItems: 'center', paddingVertical: spacing.lg },
  frame: {
    alignSelf: 'center',
    width: PREVIEW_WIDTH,
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.darkCard,
    backgroundColor: colors.surfaceMuted,
  },
  sources: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
