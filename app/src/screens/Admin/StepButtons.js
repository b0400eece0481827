import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {selectOffline} from '../../store/connection';
import {space} from '../../theme';

// The step after takes this one's place, so a double tap would otherwise take both.
const DOUBLE_TAP_MS = 400;

/**
 * The next steps open to staff, each `{title, kind, request, confirm?}`. A tap sends its `request`
 * to `endpoint`, after a ConfirmSheet made from `confirm` if it has one.
 */
export function StepButtons({endpoint, steps}) {
  const {errorText} = useLocale();
  const offline = useSelector(selectOffline);
  const [send] = endpoint.useMutation();
  const [busy, setBusy] = useState(false);
  const [asking, setAsking] = useState(null);
  async function take({request}) {
    setBusy(true);
    const [{error}] = await Promise.all([
      send(request),
      new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]);
    if (error) {
      showToast(errorText(error));
    }
    setBusy(false);
  }
  return (
    <View style={styles.steps}>
      {steps.map(step => (
        <Button
          key={step.title}
          kind={step.kind}
          title={step.title}
          disabled={offline || busy}
          onPress={() => (step.confirm ? setAsking(step) : take(step))}
          style={styles.step}
        />
      ))}
      {asking ? (
        <ConfirmSheet
          visible
          kind={asking.kind}
          onConfirm={() => take(asking)}
          onClose={() => setAsking(null)}
          {...asking.confirm}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  step: {flexGrow: 1},
});
