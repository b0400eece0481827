import {recipeLayers} from '@fragrance-shop/rules';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import Animated, {
  FadeInLeft,
  FadeInRight,
  useSharedValue,
} from 'react-native-reanimated';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {CharacterStep, FamilyStep} from './ChoiceSteps';
import {Footer} from './Footer';
import {LayerTabs} from './LayerTabs';
import {NameStep} from './NameStep';
import {NotesStep} from './NotesStep';
import {Stage} from './Stage';
import {StartOver} from './StartOver';
import {StepBar} from './StepBar';
import {useDraft} from './useDraft';
import {useOrderScent} from './useOrderScent';
import {STEPS, furthestStep, notesProblem, pageOf} from './wizard';

const STEP_VIEWS = {
  character: CharacterStep,
  family: FamilyStep,
  notes: NotesStep,
  name: NameStep,
};
const FROM_LEFT = FadeInLeft.duration(220);
const FROM_RIGHT = FadeInRight.duration(220);

/** A new page starts at its top, and slides in from the side that it lies on. */
function usePageTurn(page) {
  const {isRtl} = useLocale();
  const scrollRef = useRef(null);
  const lastPage = useRef(page);
  useEffect(() => {
    lastPage.current = page;
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [page]);
  const isForward = page >= lastPage.current;
  return {scrollRef, entering: isForward === isRtl ? FROM_LEFT : FROM_RIGHT};
}

/** Android's button steps back through the wizard, and leaves only from its first step. */
function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (onBack && Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        }).remove;
      }
    }, [onBack]),
  );
}

export function CreateScentScreen({navigation, route}) {
  const {t} = useLocale();
  const {notesById} = useCatalogue();
  const drafting = useDraft(route.params?.lineId);
  const {draft, lineId, isStarted, current, update, discard} = drafting;
  const ordering = useOrderScent(drafting);
  const presence = useSharedValue({});
  const layers = useMemo(
    () => recipeLayers(draft.noteIds, notesById),
    [draft.noteIds, notesById],
  );
  const at = STEPS.indexOf(draft.step);
  const furthest = furthestStep(draft, notesById);
  const isPickingNotes = draft.step === 'notes';
  const StepView = STEP_VIEWS[draft.step];
  const {scrollRef, entering} = usePageTurn(pageOf(draft));

  const onBack = useMemo(
    () => (at > 0 ? () => update({step: STEPS[at - 1]}) : undefined),
    [at, update],
  );
  useAndroidBack(onBack);

  useEffect(() => {
    const headerTitle = lineId ? t('create.editTitle') : undefined;
    navigation.setOptions({headerTitle});
  }, [navigation, lineId, t]);

  const editLayer = useCallback(
    layer => {
      update({step: 'notes', layer});
      if (current().step !== 'notes') {
        showToast(t('create.chooseFirst'));
      }
    },
    [update, current, t],
  );

  return (
    <View style={styles.screen}>
      <StepBar {...{draft, furthest}} onOpen={step => update({step})} />
      <Stage
        {...{draft, layers, presence}}
        isNamed={Boolean(ordering.name)}
        onLayerPress={editLayer}
        corner={
          <StartOver
            isStarted={isStarted}
            isEditing={Boolean(lineId)}
            onConfirm={discard}
          />
        }
      />
      {isPickingNotes ? <LayerTabs draft={draft} onSelect={editLayer} /> : null}
      <Screen
        ref={scrollRef}
        contentStyle={styles.page}
        footer={
          <Footer
            step={draft.step}
            problem={isPickingNotes ? notesProblem(draft, notesById) : null}
            onBack={onBack}
            onNext={
              at < furthest ? () => update({step: STEPS[at + 1]}) : undefined
            }
            ordering={ordering}
            isEditing={Boolean(lineId)}
          />
        }>
        <Animated.View key={pageOf(draft)} entering={entering}>
          <StepView {...{draft, current, update, layers, presence, ordering}} />
        </Animated.View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}, page: {padding: 0}});
