import { useController, useFormContext } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import AppTextInput from '../../components/AppTextInput.jsx';
import Touchable from '../../components/Touchable.jsx';
import { parseInteger, wrapToRange } from '../../domain/numbers.js';
import { useFieldRules } from '../../hooks/useFieldRules.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import { useWheelGesture, WHEEL_ROW_HEIGHT } from './useWheelGesture.js';
import WheelNumbers from './WheelNumbers.jsx';

/** An endless wheel: drag it, tap a neighbour, or tap the middle and type. */
export default function Wheel({ name, range, onTurn }) {
  const { t, formatNumber } = useLocale();
  const { haptics } = useServices();
  const { setFocus } = useFormContext();
  const { createIntegerRules } = useFieldRules();
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules: createIntegerRules(range) });
  const typedValue = parseInteger(text, range);
  const value = typedValue ?? range.min;
  const formatValue = number => formatNumber(wrapToRange(number, range), 2);

  function selectValue(number, previousNumber) {
    haptics.playFeedback('selection');
    onChange(formatValue(number));
    onTurn?.(previousNumber, number);
  }

  function handleBlur() {
    if (typedValue !== null) {
      onChange(formatValue(typedValue));
    }
    onBlur();
  }

  const { gesture, position, isTurning } = useWheelGesture(value, selectValue);
  const renderNeighbour = (action, offset) => (
    <Touchable
      label={t(`editor.${name}.${action}`)}
      disabled={isTurning}
      onPress={() => selectValue(value + offset, value)}
      style={styles.row}
    />
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.wheel}>
        <WheelNumbers
          position={position}
          isTurning={isTurning}
          formatValue={formatValue}
        />
        {renderNeighbour('decrease', -1)}
        {/* Android's input would claim the touch and cancel the drag. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => !isTurning && setFocus(name)}
          style={styles.inputCover}
        >
          <AppTextInput
            ref={ref}
            label={t(`editor.${name}.label`)}
            variant="display"
            color={error ? 'danger' : 'text'}
            isCentered
            inputMode="numeric"
            maxLength={2}
            selectTextOnFocus
            value={text}
            onChangeText={onChange}
            onBlur={handleBlur}
            style={[styles.row, isTurning && styles.hidden]}
          />
        </Pressable>
        {renderNeighbour('increase', 1)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 76, overflow: 'hidden' },
  row: { height: WHEEL_ROW_HEIGHT },
  inputCover: { pointerEvents: 'box-only' },
  hidden: { opacity: 0 },
});
