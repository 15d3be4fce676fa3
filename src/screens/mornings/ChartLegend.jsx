import Svg from 'react-native-svg';
import AppText from '../../components/AppText.jsx';
import Row from '../../components/Row.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import ChartShape from './ChartShape.jsx';

export default function ChartLegend() {
  const { t } = useLocale();
  const names = {
    billable: t('mornings.legendSnoozes'),
    overLimit: t('receipt.overLimit'),
    wakeUp: t('receipt.outcome.none'),
    missed: t('mornings.missed'),
  };
  return (
    <Row aria-hidden isWrapping gap="md">
      {Object.entries(names).map(([kind, name]) => (
        <Row key={kind} gap="xs">
          <Svg width={11} height={11}>
            <ChartShape kind={kind} x={1} y={1} width={9} height={9} />
          </Svg>
          <AppText variant="caption" color="quiet">
            {name}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
