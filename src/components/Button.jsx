import { ActivityIndicator } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  SPACE,
  useColors,
} from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  dawn: 'onDawn',
  tinted: 'link',
  danger: 'danger',
  outline: 'onGradient',
  text: 'link',
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  textVariant = variant === 'text' ? 'strong' : 'heading',
  isBusy = false,
  disabled = isBusy,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={textVariant}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  dawn: { backgroundColor: colors.dawn },
  tinted: { backgroundColor: colors.linkTint },
  danger: { backgroundColor: colors.dangerTint },
  outline: {
    backgroundColor: colors.gradientShade,
    borderColor: colors.gradientLine,
    borderWidth: 1,
  },
  text: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.sm },
}));
