import {POINTS} from '@fragrance-shop/rules';
import {View} from 'react-native';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {MorePages} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {useLocale} from '../../i18n/useLocale';
import {getPoints} from '../../queries/rewards';
import {usePagedRead} from '../../queries/useRead';
import {Balance} from './Balance';
import {FriendCode} from './FriendCode';
import {InviteCode} from './InviteCode';
import {PointsEntry} from './PointsEntry';

export function RewardsScreen() {
  const {t} = useLocale();
  const read = usePagedRead(getPoints);
  const refreshControl = usePullToRefresh(read);
  const {balance, inviteCode, canEnterCode, referred} = read.firstPage ?? {};
  return (
    <Loaded read={read}>
      {entries => (
        <Screen refreshControl={refreshControl}>
          <Balance balance={balance} />
          {canEnterCode ? <FriendCode /> : null}
          {referred && !entries.some(({reason}) => reason === 'purchase') ? (
            <Notice
              icon="check-circle-outline"
              text={t('rewards.friend.accepted', POINTS)}
            />
          ) : null}
          <InviteCode code={inviteCode} />
          <Section title={t('rewards.history')}>
            {entries.length === 0 ? (
              <Text color="secondary">{t('rewards.noHistory')}</Text>
            ) : null}
            <View>
              {entries.map(entry => (
                <PointsEntry key={entry.id} entry={entry} />
              ))}
            </View>
            <MorePages read={read} />
          </Section>
        </Screen>
      )}
    </Loaded>
  );
}
