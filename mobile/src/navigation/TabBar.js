import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { createStyles, radii, spacing, useTheme } from '../theme';

const ICON_SIZE = 26;
const RAISED_SIZE = 52;

/** A tab with `isRaised` is the orange button that opens a full screen of the root stack. */
export default function TabBar({ tabs, activeName, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.map(({ name, icon, isRaised }) => {
        const isActive = name === activeName;
        const tone = isActive ? 'accent' : 'neutral';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            {isRaised ? (
              <View style={styles.raised}>
                <Icon name={icon} size={ICON_SIZE} color={colors.onAccent} />
              </View>
            ) : (
              <Icon name={icon} size={ICON_SIZE} tone={tone} />
            )}
            <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 56,
    height: 54,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 2,
  },
  raised: {
    position: 'absolute',
    bottom: 20,
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card + 2,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.accent}59`,
  },
}));
