import { View } from 'react-native';
import { getLocalTime } from '../domain/localTime.js';
import { useClock } from '../hooks/useClock.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.jsx';
import TimeText from './TimeText.jsx';

export default function WallClock({ color }) {
  const { formatDate } = useLocale();
  const { now, zone, today } = useClock();
  return (
    <View>
      <AppText color={color} isCentered>
        {formatDate(today, 'longDay')}
      </AppText>
      <TimeText
        time={getLocalTime(now, zone)}
        variant="clock"
        color={color}
        isCentered
      />
    </View>
  );
}
