import {i18n} from './i18n';

const ARABIC = /[\u0600-\u06FF]/;

const groupThousands = number =>
  String(number).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

i18n.services.formatter.add('thousands', groupThousands);

/** A bare `2027-01-15` is that calendar day wherever the phone is. */
const toDate = iso => new Date(iso.length === 10 ? `${iso}T12:00:00` : iso);

/**
 * Strings and formats for one language. Numbers and dates are formatted here
 * because Hermes's Intl takes its output from the OS and differs between phones.
 */
export function createLocale(language, t = i18n.getFixedT(language)) {
  const isRtl = language === 'ar';

  const clock = (hour, minute) =>
    t(hour < 12 ? 'common.time.am' : 'common.time.pm', {
      time:
        minute === undefined
          ? hour % 12 || 12
          : `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`,
    });

  const date = iso => {
    const day = toDate(iso);
    return t('common.time.date', {
      day: day.getDate(),
      month: t(`common.time.months.${day.getMonth()}`),
      year: day.getFullYear(),
    });
  };

  return {
    t,
    language,
    isRtl,
    direction: isRtl ? 'rtl' : 'ltr',
    nameOf: entity => (isRtl && entity.nameAr) || entity.name,
    descriptionOf: entity =>
      (isRtl && entity.descriptionAr) || entity.description,
    number: groupThousands,
    money: egp => t('common.money', {amount: groupThousands(egp)}),
    clock,
    date,
    dateTime: iso =>
      t('common.time.dateTime', {
        date: date(iso),
        time: clock(toDate(iso).getHours(), toDate(iso).getMinutes()),
      }),
    list: items =>
      items.length < 2
        ? (items[0] ?? '')
        : t('common.list.last', {
            rest: items.slice(0, -1).join(t('common.list.separator')),
            last: items.at(-1),
          }),
    /** Keeps a phone number, code or signed amount in order inside Arabic text. */
    ltr: text => (isRtl ? `\u2066${text}\u2069` : String(text)),
    /** Keeps a name in either script from reordering the words around it. */
    isolate: text =>
      isRtl || ARABIC.test(text) ? `\u2068${text}\u2069` : text,
    errorText: ({code}) =>
      t([`common.failure.${code}`, `refusals.${code}`, 'common.failure.other']),
  };
}
