import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import Button from '../../components/Button.jsx';
import DeleteAlarmSheet from '../../components/DeleteAlarmSheet.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import StackHeader from '../../components/StackHeader.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import AlarmFields from './AlarmFields.jsx';
import DiscardGuard from './DiscardGuard.jsx';
import { useAlarmForm } from './useAlarmForm.js';

/** Params: `alarmId` to edit, and `formChanges` from a screen that returns here. */
export default function EditorScreen({ route }) {
  const { t } = useLocale();
  const { alarmId, formChanges } = route.params ?? {};
  const [isDeleting, setIsDeleting] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const finishEditing = () => setIsFinished(true);
  const { alarm, isPaused, form, submitForm } = useAlarmForm({
    alarmId,
    formChanges,
    onSaved: finishEditing,
  });

  const deleteButton = alarmId && (
    <IconButton
      icon="trash-can-outline"
      label={t('alarms.delete')}
      color="danger"
      onPress={() => setIsDeleting(true)}
    />
  );
  const title = alarmId ? t('editor.editTitle') : t('editor.newTitle');
  return (
    <FormProvider {...form}>
      <Screen
        header={
          <StackHeader title={title} exit="cancel" action={deleteButton} />
        }
        footer={<Button label={t('common.save')} onPress={submitForm} />}
      >
        <AlarmFields alarm={alarm} isPaused={isPaused} />
      </Screen>
      <DiscardGuard isFinished={isFinished} />
      {isDeleting && (
        <DeleteAlarmSheet
          alarm={alarm}
          onDeleted={finishEditing}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormProvider>
  );
}
