import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, TINTS, useColors } from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

/** The tinted square that leads a row. It holds an `icon` or a short `text`. */
export default function Tile({ icon, text, color = 'link' }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: colors[TINTS[color]] }]}
    >
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <AppText variant="monogram" color={color}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
