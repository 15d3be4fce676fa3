import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Button from '../../components/Button.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useLocale } from '../../hooks/useLocale.js';

/** Asks before edits are discarded, and leaves the screen once `isFinished`. */
export default function DiscardGuard({ isFinished }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isFinished) {
      navigation.popTo('Tabs', { screen: 'Alarms' });
    }
  }, [isFinished, navigation]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <Sheet
        title={t('editor.discardTitle')}
        closeLabel={t('editor.keepEditing')}
        onClose={() => setBlockedAction(null)}
      >
        <Button
          variant="danger"
          label={t('editor.discard')}
          onPress={discardChanges}
        />
      </Sheet>
    )
  );
}
