import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, SIZE, SPACE } from '../../theme/index.js';

// A tap meant for the previous screen, or the previous alarm, must not pledge.
const SNOOZE_GUARD_MS = 600;

export default function AnswerButtons({ snoozeLabel, onSnooze, onGetUp }) {
  const { t } = useLocale();
  const { haptics } = useServices();
  const [canSnooze, setCanSnooze] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanSnooze(true), SNOOZE_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleSnooze() {
    onSnooze();
    haptics.playFeedback('impact');
  }

  return (
    <View style={styles.buttons}>
      {snoozeLabel && (
        <Button
          variant="outline"
          icon="alarm-snooze"
          label={snoozeLabel}
          disabled={!canSnooze}
          onPress={handleSnooze}
          style={styles.snooze}
        />
      )}
      <Button
        variant="dawn"
        textVariant="title"
        label={t('ringing.getUp')}
        onPress={onGetUp}
        style={styles.getUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.xl, padding: SPACE.lg },
  snooze: { minHeight: SIZE.row, borderRadius: RADIUS.banner },
  getUp: { minHeight: 80, borderRadius: RADIUS.banner },
});
