import {useSelector} from 'react-redux';
import {Button} from '../components/Button';
import {CheckFieldsHint, FormFailure} from '../components/form/FormField';
import {Notice} from '../components/Notice';
import {useLocale} from '../i18n/useLocale';
import {selectOffline} from '../store/connection';

/** The foot of a form that needs the server: its failure, and a button that waits for a connection. */
export function OnlineSubmit({form, ...button}) {
  const {t} = useLocale();
  const offline = useSelector(selectOffline);
  return (
    <>
      {offline ? (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text={t('common.youAreOffline')}
        />
      ) : (
        <FormFailure form={form} />
      )}
      <CheckFieldsHint form={form} />
      <Button kind="submit" busy={form.busy} disabled={offline} {...button} />
    </>
  );
}
