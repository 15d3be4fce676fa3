import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../theme/index.js';

const RAYS = 'M50 8v11M22 19l7 8M78 19l-7 8M7 46h10M93 46H83';
const HEART =
  'M50 76C36 66 26 58 26 46c0-13 17-18 24-5 7-13 24-8 24 5 0 12-10 20-24 30z';
const HORIZON = 'M12 90q38-14 76 0';

export default function Mark({ size }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={HEART} fill={colors.dawn} />
        <G fill="none" strokeWidth={5} strokeLinecap="round">
          <Path d={RAYS} stroke={colors.dawn} />
          <Path d={HORIZON} stroke={colors.onGradient} />
        </G>
      </Svg>
    </View>
  );
}
