import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import RedemptionStatus from './RedemptionStatus';
import { CATEGORY_ICONS, formatRewardCode } from './rewardDisplay';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { BORDER_WIDTH, createStyles, radii, spacing } from '../../theme';
import { formatDateOfInstant } from '../../utils/points';

/** A redemption as both its rider and the staff see it. */
export default function Voucher({ redemption: { title, description, category, code, usedAt } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = usedAt ? 'neutral' : 'accent';
  return (
    <Card style={styles.voucher}>
      <IconTile icon={CATEGORY_ICONS[category]} tone={tone} size={64} />
      <Stack gap="xs">
        <Text isCentered variant="subtitle" role="heading">
          {title}
        </Text>
        {Boolean(description) && (
          <Text isCentered tone="neutral">
            {description}
          </Text>
        )}
      </Stack>
      <View style={[styles.codeBox, usedAt && styles.usedCodeBox]}>
        <Text
          selectable
          isCentered
          adjustsFontSizeToFit
          numberOfLines={1}
          variant="figure"
          tone={usedAt ? 'neutral' : undefined}
          aria-label={t('rewards.codeLabel', { characters: [...code].join(' ') })}
          style={[styles.code, usedAt && styles.usedCode]}
        >
          {formatRewardCode(code)}
        </Text>
      </View>
      <RedemptionStatus usedAt={usedAt} />
      {usedAt && (
        <Text variant="caption" tone="neutral">
          {t('rewards.usedOn', { date: formatDateOfInstant(usedAt) })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  voucher: { alignItems: 'center', paddingVertical: spacing.xl, borderRadius: radii.darkCard },
  codeBox: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: colors.accentSurface,
  },
  usedCodeBox: { borderColor: colors.inputBorder, backgroundColor: colors.surfaceMuted },
  code: { letterSpacing: 2 },
  usedCode: { textDecorationLine: 'line-through' },
}));
