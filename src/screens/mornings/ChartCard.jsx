import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Divider from '../../components/Divider.jsx';
import IconButton from '../../components/IconButton.jsx';
import Row from '../../components/Row.jsx';
import { addDays } from '../../domain/localTime.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { SPACE } from '../../theme/index.js';
import ChartLegend from './ChartLegend.jsx';
import { describeDay } from './dayText.js';
import SnoozeChart from './SnoozeChart.jsx';

export default function ChartCard({ days, today }) {
  const locale = useLocale();
  const { t, formatRelativeDay } = locale;
  const [selectedDate, setSelectedDate] = useState(null);
  const day =
    days.find(({ localDate }) => localDate === selectedDate) ?? days.at(-1);
  const dayName = formatRelativeDay(day.localDate, today);
  const figures = describeDay(day, locale);
  useAnnouncement(selectedDate && locale.joinList([dayName, figures]));
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="strong">
        {t('mornings.chartTitle', { days: days.length })}
      </AppText>
      <SnoozeChart days={days} selectedDay={day} onSelect={setSelectedDate} />
      <ChartLegend />
      <Divider />
      <Row gap="xs" style={styles.detail}>
        <IconButton
          icon="chevron-left"
          label={t('mornings.previousDay')}
          disabled={day === days[0]}
          onPress={() => setSelectedDate(addDays(day.localDate, -1))}
        />
        <View accessible style={styles.figures}>
          <AppText variant="label" isCentered>
            {dayName}
          </AppText>
          <AppText variant="detail" color="quiet" isCentered>
            {figures}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('mornings.nextDay')}
          disabled={day === days.at(-1)}
          onPress={() => setSelectedDate(addDays(day.localDate, 1))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.sm },
  detail: { marginHorizontal: -SPACE.md },
  figures: { flex: 1 },
});
