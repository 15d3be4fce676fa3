import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Touchable from './Touchable.jsx';

/** Radio buttons. Each option is `{value, label, detail?, icon?, language?}`. */
export default function OptionList({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'link' : 'quiet'}
            />
            <Row isSpread style={styles.texts}>
              <AppText variant="strong" language={option.language}>
                {option.label}
              </AppText>
              {option.detail && (
                <AppText color="quiet">{option.detail}</AppText>
              )}
              {option.icon && <Icon name={option.icon} />}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
  },
  selected: { backgroundColor: colors.linkTint },
  texts: { flex: 1 },
}));
