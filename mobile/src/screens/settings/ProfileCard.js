import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DarkCard from '../../components/DarkCard';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles, radii } from '../../theme';
import { getInitials } from '../../utils/names';

export default function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('settings.editProfileOf', { name: profile.name })}
      onPress={() => navigation.navigate('ProfileForm')}
    >
      <DarkCard hasGradient>
        <Row>
          <View style={styles.avatar}>
            <Text variant="subtitle" maxFontSizeMultiplier={1} style={styles.initials}>
              {getInitials(profile.name)}
            </Text>
          </View>
          <Stack grows gap="none">
            <Text variant="subtitle" numberOfLines={2}>
              {profile.name}
            </Text>
            <Text tone="neutral">{`${profile.city}, ${profile.state}`}</Text>
          </Stack>
          <Icon name="pencil-outline" />
        </Row>
      </DarkCard>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  initials: { color: colors.onAccent },
}));
