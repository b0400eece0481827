import {POINTS} from '@fragrance-shop/rules';
import {StyleSheet} from 'react-native';
import {Button, LinkButton} from '../../components/Button';
import {Card, Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {copyText, shareText} from '../../services/sharing';
import {space} from '../../theme';

export function InviteCode({code}) {
  const {t} = useLocale();
  const {inviterBonus, friendBonus} = POINTS;
  const copy = () =>
    copyText(code).then(
      () => showToast(t('rewards.invite.copied')),
      () => showToast(t('common.failure.other')),
    );
  const share = () =>
    shareText(t('rewards.invite.message', {code, friendBonus})).catch(copy);
  return (
    <Section title={t('rewards.invite.title')}>
      <Text color="prose">
        {t('rewards.invite.text', {inviterBonus, friendBonus})}
      </Text>
      <Card style={styles.code}>
        <Text variant="title" selectable style={styles.letters}>
          {code}
        </Text>
        <LinkButton
          icon="content-copy"
          title={t('rewards.invite.copy')}
          onPress={copy}
        />
      </Card>
      <Button
        icon="share-variant-outline"
        title={t('rewards.invite.share')}
        onPress={share}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
  },
  letters: {letterSpacing: 2},
});
