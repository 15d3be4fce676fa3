import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import DeleteAlarmSheet from '../../components/DeleteAlarmSheet.jsx';
import { canSkipNext, hasUpcomingSkip } from '../../domain/alarms.js';
import { useClock } from '../../hooks/useClock.js';
import { selectHasOpenMorning } from '../../store/selectors.js';
import { switchAlarm } from '../../store/thunks/alarmThunks.js';
import AlarmCard from './AlarmCard.jsx';
import SwipeToDelete from './SwipeToDelete.jsx';
import SwitchOffSheet from './SwitchOffSheet.jsx';

function AlarmRow({ alarm }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const clock = useClock();
  const hasOpenMorning = useSelector(state =>
    selectHasOpenMorning(state, alarm.id),
  );
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const canSkip = canSkipNext(alarm, clock);

  function handleSwitch(enabled) {
    if (alarm.isPaused) {
      navigation.navigate('Subscription');
    } else if (!enabled && (canSkip || hasOpenMorning)) {
      setSheet('switchOff');
    } else {
      dispatch(switchAlarm(alarm.id, enabled));
    }
  }

  return (
    <>
      <SwipeToDelete onDelete={() => setSheet('delete')}>
        {isSwiping => (
          <AlarmCard
            isSwiping={isSwiping}
            alarm={alarm}
            today={clock.today}
            isSkipping={hasUpcomingSkip(alarm, clock)}
            onEdit={() => navigation.navigate('Editor', { alarmId: alarm.id })}
            onDelete={() => setSheet('delete')}
            onSwitch={handleSwitch}
          />
        )}
      </SwipeToDelete>
      {sheet === 'delete' && (
        <DeleteAlarmSheet alarm={alarm} onClose={closeSheet} />
      )}
      {sheet === 'switchOff' && (
        <SwitchOffSheet
          alarm={alarm}
          canSkip={canSkip}
          hasOpenMorning={hasOpenMorning}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

// Each commit creates new alarm objects, most of them with the same fields.
export default memo(AlarmRow, (previous, next) =>
  shallowEqual(previous.alarm, next.alarm),
);
