import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import AppText from '../../components/AppText.jsx';
import Touchable from '../../components/Touchable.jsx';
import { listAxisTicks } from '../../domain/history.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useColors } from '../../theme/index.js';
import DayColumn, {
  BASELINE_Y,
  CHART_HEIGHT,
  PLOT_HEIGHT,
} from './DayColumn.jsx';
import { describeDay } from './dayText.js';

const AXIS_WIDTH = 20;
const TICK_LABEL_HEIGHT = 20;

/** The SVG draws; the buttons over it carry the dates and the spoken figures. */
export default function SnoozeChart({ days, selectedDay, onSelect }) {
  const colors = useColors();
  const locale = useLocale();
  const { formatDate, formatNumber, joinList, isRightToLeft } = locale;
  const [width, setWidth] = useState(0);
  const ticks = listAxisTicks(
    Math.max(...days.map(day => day.billableCount + day.overLimitCount)),
  );
  const unitHeight = PLOT_HEIGHT / ticks.at(-1);
  const columnWidth = width / days.length;
  const getTickY = tick => BASELINE_Y - tick * unitHeight;
  // SVG does not mirror itself.
  const getColumnX = index =>
    (isRightToLeft ? days.length - 1 - index : index) * columnWidth;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(tick => (
          <View
            key={tick}
            style={[
              styles.tick,
              { top: getTickY(tick) - TICK_LABEL_HEIGHT / 2 },
            ]}
          >
            <AppText variant="axis" color="quiet">
              {formatNumber(tick)}
            </AppText>
          </View>
        ))}
      </View>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        <Svg
          aria-hidden
          width={width}
          height={CHART_HEIGHT}
          style={StyleSheet.absoluteFill}
        >
          {ticks.map(tick => (
            <Line
              key={tick}
              x2={width}
              y1={getTickY(tick)}
              y2={getTickY(tick)}
              stroke={colors.line}
            />
          ))}
          {days.map((day, index) => (
            <G
              key={day.localDate}
              transform={`translate(${getColumnX(index)} 0)`}
            >
              <DayColumn
                day={day}
                width={columnWidth}
                unitHeight={unitHeight}
                isSelected={day === selectedDay}
              />
            </G>
          ))}
        </Svg>
        {days.map(day => (
          <Touchable
            key={day.localDate}
            label={joinList([
              formatDate(day.localDate, 'longDay'),
              describeDay(day, locale),
            ])}
            onPress={() => onSelect(day.localDate)}
            style={styles.day}
          >
            <AppText
              variant={day === selectedDay ? 'tab' : 'axis'}
              color={day === selectedDay ? 'text' : 'quiet'}
            >
              {formatNumber(Number(day.localDate.slice(-2)))}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: CHART_HEIGHT },
  axis: { width: AXIS_WIDTH },
  tick: {
    position: 'absolute',
    height: TICK_LABEL_HEIGHT,
    justifyContent: 'center',
  },
  plot: { flex: 1, flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
  },
});
