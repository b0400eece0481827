import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';

function Answers({answers: {family, occasions, notesToAvoid}}) {
  const {t, list, isolate} = useLocale();
  const lines = [
    family &&
      t('consultation.answer.family', {family: t(`common.family.${family}`)}),
    t('consultation.answer.occasions', {
      occasions: list(
        occasions.map(each => t(`consultation.occasion.${each}`)),
      ),
    }),
    notesToAvoid &&
      t('consultation.answer.avoid', {notes: isolate(notesToAvoid)}),
  ];
  return <Text color="secondary">{lines.filter(Boolean).join('\n')}</Text>;
}

export function RequestDetails({request: {slot, phone, answers}}) {
  const {t, ltr} = useLocale();
  return (
    <>
      <Text variant="label">
        {t(`consultation.call.${slot}`, {phone: ltr(phone)})}
      </Text>
      <Answers answers={answers} />
    </>
  );
}
