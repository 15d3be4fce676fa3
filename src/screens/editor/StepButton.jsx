import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import IconButton from '../../components/IconButton.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import { createThemedStyles, RADIUS, SIZE } from '../../theme/index.js';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

/**
 * Sets the form field `name` to `stepText(text, direction)`, and repeats while
 * it is held. `direction` is 1 or -1.
 */
export default function StepButton({ name, direction, stepText }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { haptics } = useServices();
  const { getValues, setValue } = useFormContext();
  const [isHeld, setIsHeld] = useState(false);

  function stepField() {
    const text = stepText(getValues(name), direction);
    if (text !== getValues(name)) {
      haptics.playFeedback('selection');
      setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  const repeatStep = useEffectEvent(stepField);
  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={
        direction > 0
          ? t(`editor.${name}.increase`)
          : t(`editor.${name}.decrease`)
      }
      color="link"
      delayLongPress={HOLD_DELAY_MS}
      onPress={stepField}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: SIZE.control,
    height: SIZE.control,
    borderRadius: RADIUS.field,
    backgroundColor: colors.linkTint,
  },
}));
