import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { canAddAlarm } from '../domain/tier.js';
import { selectRecord } from '../store/selectors.js';

/** Returns the handler of "Add alarm", which enforces the free tier. */
export function useAddAlarm() {
  const navigation = useNavigation();
  const canAdd = useSelector(state => canAddAlarm(selectRecord(state)));
  return () =>
    canAdd
      ? navigation.navigate('Editor')
      : navigation.navigate('Subscription', { editorParams: {} });
}
