import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectSettings } from '../../store/selectors.js';
import { createThemedStyles, SPACE } from '../../theme/index.js';

export default function SummaryFigures({ summary }) {
  const styles = useStyles();
  const { t, formatTime, formatTotals } = useLocale();
  const { currency } = useSelector(selectSettings);
  const { usualWakeTime, noSnoozeCount, morningCount, pledged } = summary;
  const totals = pledged.length > 0 ? pledged : [{ amountMinor: 0, currency }];
  const figures = [
    [
      t('mornings.usualWakeUp'),
      usualWakeTime ? formatTime(usualWakeTime) : '–',
    ],
    [
      t('mornings.noSnooze'),
      t('mornings.ratio', { part: noSnoozeCount, total: morningCount }),
    ],
    [t('mornings.pledged'), formatTotals(totals).join('\n')],
  ];
  return (
    <Card style={styles.card}>
      {figures.map(([name, value], index) => (
        <View
          key={name}
          accessible
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant="heading" isCentered>
            {value}
          </AppText>
          <AppText variant="caption" color="quiet" isCentered>
            {name}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: 0,
  },
  figure: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
  },
  divided: { borderStartWidth: 1, borderColor: colors.line },
}));
