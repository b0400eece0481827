import {ORDER_PATH} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';

const MARK_SIZE = 32;

const ICONS = {
  placed: 'receipt-text-outline',
  confirmed: 'check',
  preparing: 'flask-outline',
  shipped: 'truck-outline',
  out_for_delivery: 'moped-outline',
  delivered: 'home-outline',
  cancelled: 'close',
  returned: 'keyboard-return',
};

function milestonesOf(history) {
  const reached = ORDER_PATH.indexOf(history.at(-1).status);
  const ahead = reached < 0 ? [] : ORDER_PATH.slice(reached + 1);
  return [...history, ...ahead.map(status => ({status}))];
}

function fillOf({status, at}) {
  if (!at) {
    return {backgroundColor: colors.skeleton};
  }
  return {
    backgroundColor: colors[ORDER_PATH.includes(status) ? 'teal' : 'burgundy'],
  };
}

function Milestone({milestone, next}) {
  const {t, dateTime} = useLocale();
  const {status, at} = milestone;
  const title = t(`common.status.${status}`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}: ${at ? dateTime(at) : t('orders.notYet')}`}
      style={styles.milestone}>
      <View style={styles.track}>
        <View style={[styles.mark, fillOf(milestone)]}>
          <Icon
            name={ICONS[status]}
            size={18}
            color={at ? 'onDark' : 'muted'}
          />
        </View>
        {next ? <View style={[styles.link, fillOf(next)]} /> : null}
      </View>
      <View style={[styles.words, !at && styles.ahead, next && styles.spaced]}>
        <Text
          variant="label"
          weight={at && !next?.at ? 'bold' : 'medium'}
          color={at ? 'ink' : 'muted'}>
          {title}
        </Text>
        {at ? (
          <Text variant="small" color="muted">
            {dateTime(at)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** The steps an order has taken, with their times, then those still ahead of it. */
export function OrderTimeline({history}) {
  const milestones = milestonesOf(history);
  return (
    <View role="list">
      {milestones.map((milestone, at) => (
        <Milestone
          key={milestone.status}
          milestone={milestone}
          next={milestones[at + 1]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  milestone: {flexDirection: 'row', gap: space.md},
  track: {alignItems: 'center'},
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  link: {flex: 1, width: 3, minHeight: space.md},
  words: {flex: 1},
  ahead: {paddingTop: 6},
  spaced: {paddingBottom: space.md},
});
