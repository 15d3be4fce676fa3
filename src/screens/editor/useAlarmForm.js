import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { createAlarmFields } from '../../domain/alarmFields.js';
import { findAlarm, requiresSubscription } from '../../domain/alarms.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import {
  selectAlarms,
  selectBlockingCheck,
  selectRecord,
} from '../../store/selectors.js';
import { saveAlarm } from '../../store/thunks/alarmThunks.js';
import { deleteUnusedPhotos } from '../../store/thunks/photoThunks.js';
import { createFormValues, parseFormValues } from './formValues.js';

/** `alarm` is the alarm as it was when the editor opened, or a new one. */
export function useAlarmForm({ alarmId, formChanges, onSaved }) {
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const locale = useLocale();
  const showToast = useToast();
  const { clock, createId, haptics } = useServices();
  const getRecord = () => selectRecord(store.getState());

  const [alarm] = useState(
    () =>
      findAlarm(getRecord(), alarmId) ?? {
        ...createAlarmFields(getRecord().settings),
        id: createId(),
      },
  );
  const isPaused = useSelector(state =>
    selectAlarms(state).some(other => other.id === alarm.id && other.isPaused),
  );
  const form = useForm({
    mode: 'onTouched',
    defaultValues: createFormValues(alarm, getRecord(), locale),
  });

  const { setValue } = form;
  useEffect(() => {
    for (const [name, value] of Object.entries(formChanges ?? {})) {
      setValue(name, value, { shouldDirty: true });
    }
  }, [formChanges, setValue]);

  // A spot that was replaced, removed or never saved leaves its photo behind.
  useEffect(() => () => dispatch(deleteUnusedPhotos()), [dispatch]);

  function describeNextRing() {
    const { t, formatDuration } = locale;
    const { nextFireAt } = findAlarm(getRecord(), alarm.id);
    return isPaused
      ? t('editor.savedPaused')
      : t('editor.saved', {
          duration: formatDuration(nextFireAt - clock.getNow()),
        });
  }

  async function saveValues(values) {
    const fields = parseFormValues(values, alarm);
    if (requiresSubscription(getRecord(), fields)) {
      navigation.navigate('Subscription', { editorParams: {} });
      return;
    }
    const saving = dispatch(saveAlarm(fields, values.spot));
    const confirmation = describeNextRing();
    onSaved();
    // Otherwise Alarms shows a warning, which a confirmation would contradict.
    if ((await saving).isSaved && !selectBlockingCheck(store.getState())) {
      showToast(confirmation);
    }
  }

  const submitForm = form.handleSubmit(saveValues, () =>
    haptics.playFeedback('error'),
  );
  return { alarm, isPaused, form, submitForm };
}
