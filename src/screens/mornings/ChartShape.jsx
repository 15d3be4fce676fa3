import { Rect } from 'react-native-svg';
import { useColors } from '../../theme/index.js';

/** The four marks of the chart. They differ in shape as well as in colour. */
export default function ChartShape({ kind, ...bounds }) {
  const colors = useColors();
  const radius = bounds.width / 2;
  const appearance = {
    billable: { rx: 3, fill: colors.bar },
    overLimit: {
      rx: 3,
      fill: 'none',
      stroke: colors.link,
      strokeDasharray: [3, 2],
    },
    wakeUp: { rx: radius, fill: colors.wakeMarker },
    missed: { rx: radius, fill: 'none', stroke: colors.quiet },
  }[kind];
  return <Rect {...bounds} {...appearance} strokeWidth={1.25} />;
}
