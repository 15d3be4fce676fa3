import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale.js';
import { SIZE, SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Tile from './Tile.jsx';
import Touchable from './Touchable.jsx';

/** With `onPress` it is a button, and ends in a chevron unless given `trailing`. */
export default function ListRow({
  icon,
  iconColor,
  leading = icon && <Tile icon={icon} color={iconColor} />,
  title,
  subtitle,
  subtitleIcon,
  trailing,
  trailingLabel,
  onPress,
  ...touchableProps
}) {
  const { joinList } = useLocale();
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Row isSpread style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <Row gap="xs">
              {subtitleIcon && <Icon name={subtitleIcon} size={14} />}
              <AppText variant="detail" color="quiet" style={styles.subtitle}>
                {subtitle}
              </AppText>
            </Row>
          )}
        </View>
        {trailing}
      </Row>
      {onPress && trailing === undefined && (
        <Icon name="chevron-right" color="quiet" />
      )}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      label={joinList([title, subtitle, trailingLabel])}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, paddingVertical: SPACE.md },
  body: { flex: 1 },
  // When `trailing` leaves less than the basis, it moves to a line of its own.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  subtitle: { flexShrink: 1 },
});
