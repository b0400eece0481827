import {contactSchema} from '@fragrance-shop/rules';
import {useState} from 'react';
import {useShopForm} from '../../components/form/useShopForm';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Card} from '../../components/Section';
import {Text} from '../../components/Text';
import {ContactField, NO_CONTACT} from '../../features/account/ContactField';
import {OnlineSubmit} from '../../features/OnlineSubmit';
import {useLocale} from '../../i18n/useLocale';
import {issueResetCode} from '../../queries/admin';

export function ResetCodeScreen() {
  const {t, ltr, dateTime} = useLocale();
  const form = useShopForm(contactSchema, NO_CONTACT);
  const [issue] = issueResetCode.useMutation();
  const [issued, setIssued] = useState(null);
  const submit = form.submit(async contact => {
    setIssued(null);
    const reply = await issue(contact).unwrap();
    setIssued({...reply, contact: contact.email ?? contact.phone});
  });
  return (
    <Screen>
      <Notice tone="warning" text={t('admin.reset.warning')} />
      <ContactField
        form={form}
        label={t('admin.reset.contact')}
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <OnlineSubmit
        form={form}
        title={t('admin.reset.issue')}
        onPress={submit}
      />
      {issued ? (
        <Card tinted>
          <Text center>
            {t('admin.reset.issued', {contact: ltr(issued.contact)})}
          </Text>
          <Text variant="display" color="teal" center selectable>
            {issued.code}
          </Text>
          <Text color="secondary" center>
            {t('admin.reset.terms', {time: dateTime(issued.expiresAt)})}
          </Text>
        </Card>
      ) : null}
    </Screen>
  );
}
