import IconTile from '../../components/IconTile';
import MediaImage from '../../components/MediaImage';
import { useTheme } from '../../theme';

export default function ClubLogo({ club, size = 48 }) {
  const { colors } = useTheme();
  if (!club.logo) return <IconTile icon="shield-star-outline" size={size} />;
  const shape = { width: size, height: size, borderRadius: size * 0.29 };
  return <MediaImage file={club.logo} style={[shape, { backgroundColor: colors.surfaceMuted }]} />;
}
