import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, SIZE, SPACE } from '../../theme/index.js';

export default function AnswerButtons({ snoozeLabel, onSnooze, onGetUp }) {
  const { t } = useLocale();
  const { haptics } = useServices();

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
