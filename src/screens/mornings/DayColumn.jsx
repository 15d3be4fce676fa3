import { Rect } from 'react-native-svg';
import { useColors } from '../../theme/index.js';
import ChartShape from './ChartShape.jsx';

export const PLOT_HEIGHT = 96;
export const BASELINE_Y = PLOT_HEIGHT + 8;
export const CHART_HEIGHT = BASELINE_Y + 40;

const BAR_SHARE_OF_WIDTH = 0.6;
const MARKER_SIZE = 9;
const MARKER_Y = BASELINE_Y + 8;
// Tells a day with an alarm and no snooze from a day with no alarm.
const ZERO_BAR_HEIGHT = 2;

export default function DayColumn({ day, width, unitHeight, isSelected }) {
  const colors = useColors();
  const barWidth = width * BAR_SHARE_OF_WIDTH;
  const bar = { x: (width - barWidth) / 2, width: barWidth };
  const billableHeight = Math.max(
    day.billableCount * unitHeight,
    ZERO_BAR_HEIGHT,
  );
  const billableY = BASELINE_Y - billableHeight;
  const overLimitHeight = day.overLimitCount * unitHeight;
  const hasWakeUp = day.wakeTimes.length > 0;
  return (
    <>
      {isSelected && (
        <Rect
          width={width}
          height={CHART_HEIGHT}
          rx={6}
          fill={colors.bar}
          opacity={0.14}
        />
      )}
      {day.hasAlarm && (
        <ChartShape
          kind="billable"
          {...bar}
          y={billableY}
          height={billableHeight}
        />
      )}
      {overLimitHeight > 0 && (
        <ChartShape
          kind="overLimit"
          {...bar}
          y={billableY - overLimitHeight}
          height={overLimitHeight}
        />
      )}
      {(hasWakeUp || day.isMissed) && (
        <ChartShape
          kind={hasWakeUp ? 'wakeUp' : 'missed'}
          x={(width - MARKER_SIZE) / 2}
          y={MARKER_Y}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
        />
      )}
    </>
  );
}
