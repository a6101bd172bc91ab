import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';

import Button from './Button';
import ListRow from './ListRow';
import SheetPanel from './SheetPanel';

/** The question of confirmAction, or the menu of chooseAction. */
export default function Dialog({ dialog }) {
  const { t } = useTranslation();
  const { title, message, actions, confirmLabel, cancelLabel, isDestructive, close } = dialog;

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close(null);
      return true;
    });
    return () => subscription.remove();
  }, [close]);

  return (
    <SheetPanel title={title} message={message} onClose={() => close(null)}>
      {actions?.map((action) => (
        <ListRow
          key={action.value}
          icon={action.icon}
          tone={action.isDestructive ? 'danger' : 'accent'}
          title={action.label}
          onPress={() => close(action.value)}
        />
      ))}
      {confirmLabel && (
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => close(true)}
        />
      )}
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => close(null)}
      />
    </SheetPanel>
  );
}
