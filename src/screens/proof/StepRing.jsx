import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../components/AppText.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useColors } from '../../theme/index.js';

const DIAMETER = 252;
const STROKE_WIDTH = 18;
const CENTER = DIAMETER / 2;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export default function StepRing({ stepCount, target }) {
  const colors = useColors();
  const { t, formatNumber } = useLocale();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('proof.type.steps')}
      aria-valuemin={0}
      aria-valuemax={target}
      aria-valuenow={stepCount}
      style={styles.ring}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.line} />
        <Circle
          {...CIRCLE}
          stroke={colors.bar}
          strokeLinecap="round"
          strokeDasharray={[
            (CIRCUMFERENCE * stepCount) / target,
            CIRCUMFERENCE,
          ]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="clock">{formatNumber(stepCount)}</AppText>
      <AppText color="quiet">{t('steps.ofTarget', { count: target })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
