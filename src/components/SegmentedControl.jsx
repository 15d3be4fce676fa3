import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** Each option is `{value, label, language?}`. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText
            variant="monogram"
            color={option.value === value ? 'onPrimary' : 'quiet'}
            language={option.language}
            isCentered
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 3,
    borderColor: colors.track,
  },
  selected: { backgroundColor: colors.primary },
}));
