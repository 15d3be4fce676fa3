import { useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import LeftToRightRow from '../../components/LeftToRightRow.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import {
  createThemedStyles,
  RADIUS,
  SHADOW,
  SPACE,
} from '../../theme/index.js';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];
const KEY_SHARE_OF_HEIGHT = 0.08;

export default function Keypad({ onDigit, onErase, onSubmit }) {
  const styles = useStyles();
  const { t, formatNumber } = useLocale();
  const { height } = useWindowDimensions();
  const keyStyle = [styles.key, { height: height * KEY_SHARE_OF_HEIGHT }];

  const renderDigit = digit => (
    <Touchable
      key={digit}
      label={formatNumber(digit)}
      onPress={() => onDigit(digit)}
      style={keyStyle}
    >
      <AppText variant="title" isCentered>
        {formatNumber(digit)}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <LeftToRightRow key={digits[0]}>
          {digits.map(renderDigit)}
        </LeftToRightRow>
      ))}
      <LeftToRightRow>
        <IconButton
          icon="backspace-outline"
          label={t('maths.erase')}
          onPress={onErase}
          style={keyStyle}
        />
        {renderDigit(0)}
        <IconButton
          icon="check"
          label={t('maths.check')}
          color="onPrimary"
          onPress={onSubmit}
          style={[keyStyle, styles.submit]}
        />
      </LeftToRightRow>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: { gap: SPACE.sm },
  key: {
    flex: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  submit: { backgroundColor: colors.primary },
}));
