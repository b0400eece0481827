import {useLocale} from '../i18n/useLocale';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Asks before a step that cannot be undone. It closes itself, then calls `onConfirm`. */
export function ConfirmSheet({
  text,
  confirmTitle,
  keepTitle,
  kind = 'danger',
  onConfirm,
  onClose,
  ...sheet
}) {
  const {t} = useLocale();
  return (
    <Sheet onClose={onClose} {...sheet}>
      {text ? <Text color="prose">{text}</Text> : null}
      <Button
        kind={kind}
        title={confirmTitle}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button
        kind="outline"
        title={keepTitle ?? t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
