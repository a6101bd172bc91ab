import { useTranslation } from 'react-i18next';

import Button from './Button';
import Card from './Card';
import ListRow from './ListRow';
import usePermission from '../hooks/usePermission';

const ICONS = {
  camera: 'camera-outline',
  photos: 'image-multiple-outline',
  location: 'map-marker-outline',
  notifications: 'bell-outline',
};

/** Says what works without the permission `name` and how to grant it. Empty once it is granted. */
export default function PermissionNotice({ name }) {
  const { t } = useTranslation();
  const { status, isChecking, request, openSettings } = usePermission(name);
  if (isChecking || status === 'granted') return null;
  const isDenied = status === 'denied';

  return (
    <Card>
      <ListRow
        icon={ICONS[name]}
        tone={isDenied ? 'warning' : 'accent'}
        title={t(`permissions.${name}.${isDenied ? 'deniedTitle' : 'title'}`)}
        subtitle={t(`permissions.${name}.${isDenied ? 'deniedMessage' : 'reason'}`)}
      />
      <Button
        isCompact
        variant="outline"
        label={t(isDenied ? 'common.openSettings' : 'permissions.allow')}
        onPress={() => (isDenied ? openSettings() : request())}
      />
    </Card>
  );
}
