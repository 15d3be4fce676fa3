import { View } from 'react-native';
import { createRange } from '../domain/collections.js';
import { useLocale } from '../hooks/useLocale.js';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '../theme/index.js';
import Card from './Card.jsx';
import Row from './Row.jsx';

/** Holds the room of rows that are loading. */
export default function Skeleton({ rowCount }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {createRange(rowCount).map(index => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.shape, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: SPACE.sm },
  lines: { flex: 1, gap: SPACE.sm },
  shape: { borderRadius: RADIUS.field, backgroundColor: colors.track },
  tile: { width: SIZE.tile, height: SIZE.tile },
  title: { width: '70%', height: 12 },
  subtitle: { width: '45%', height: 10 },
}));
