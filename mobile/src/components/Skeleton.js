import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import Stack from './Stack';

/** One grey block for each of `heights`, in place of content that is loading. */
export default function Skeleton({ heights = [76, 76, 76] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
}));
