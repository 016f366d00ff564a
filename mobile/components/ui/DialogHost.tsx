import { useTranslation } from 'react-i18next';
import { useDialog } from '@/stores/dialog';
import { Button } from '../common/Button';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Draws the dialog that `askChoice`, `askConfirmation` or `showMenu` opened. */
export function DialogHost() {
  const { t } = useTranslation();
  const { dialog } = useDialog();
  if (!dialog) return null;

  return (
    <Sheet title={dialog.title} message={dialog.message} onDismiss={() => dialog.close()}>
      {dialog.options.map(({ label, icon, isDestructive }, index) =>
        icon ? (
          <ListRow
            key={index}
            title={label}
            icon={icon}
            tone={isDestructive ? 'bad' : 'text'}
            onPress={() => dialog.close(index)}
          />
        ) : (
          <Button
            key={index}
            label={label}
            fill="solid"
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => dialog.close(index)}
          />
        ),
      )}
      <Button label={t('common.cancel')} onPress={() => dialog.close()} />
    </Sheet>
  );
}
