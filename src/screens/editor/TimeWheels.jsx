import { useController } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import LeftToRightRow from '../../components/LeftToRightRow.jsx';
import Row from '../../components/Row.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { FIELD_RANGES } from '../../domain/alarmFields.js';
import { getHourRange, turnPeriod } from '../../domain/clockFace.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles, RADIUS, SIZE } from '../../theme/index.js';
import Wheel from './Wheel.jsx';

export default function TimeWheels() {
  const styles = useStyles();
  const { t } = useLocale();
  const { field: period } = useController({ name: 'period' });
  return (
    <Row>
      <View style={styles.wheels}>
        <View style={styles.highlight} />
        <LeftToRightRow style={styles.digits}>
          <Wheel
            name="hour"
            range={getHourRange(period.value)}
            onTurn={(from, to) =>
              period.onChange(turnPeriod(period.value, from, to))
            }
          />
          <AppText aria-hidden variant="display">
            :
          </AppText>
          <Wheel name="minute" range={FIELD_RANGES.minute} />
        </LeftToRightRow>
      </View>
      {period.value && (
        <SegmentedControl
          label={t('editor.period')}
          options={['am', 'pm'].map(value => ({
            value,
            label: t(`time.period.${value}`),
          }))}
          value={period.value}
          onChange={period.onChange}
          style={styles.period}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  wheels: { flex: 1, justifyContent: 'center' },
  highlight: {
    position: 'absolute',
    width: '100%',
    height: 58,
    borderRadius: RADIUS.button,
    backgroundColor: colors.linkTint,
  },
  digits: { justifyContent: 'center' },
  period: { flexDirection: 'column', width: 60, height: 2 * SIZE.touchTarget },
}));
