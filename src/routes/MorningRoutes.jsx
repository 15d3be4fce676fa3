import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import Layer from '../components/Layer.jsx';
import { isAwaitingAnswer } from '../domain/morning.js';
import { useKeepAwake } from '../hooks/useKeepAwake.js';
import ProofScreen from '../screens/proof/ProofScreen.jsx';
import FallbackRingingScreen from '../screens/ringing/FallbackRingingScreen.jsx';
import RingingScreen from '../screens/ringing/RingingScreen.jsx';
import { selectActiveMorning } from '../store/selectors.js';

function blockBackButton() {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener(
    'hardwareBackPress',
    () => true,
  );
  return () => subscription.remove();
}

export default function MorningRoutes() {
  const morning = useSelector(selectActiveMorning);
  useKeepAwake();
  useEffect(() => {
    Keyboard.dismiss();
    return blockBackButton();
  }, []);

  if (!morning) {
    return <FallbackRingingScreen />;
  }
  // A re-ring covers the proof, so the problem and the steps carry on after it.
  const isRinging = isAwaitingAnswer(morning);
  return (
    <>
      {morning.attempt && (
        <Layer isCovered={isRinging}>
          <ProofScreen key={morning.id} morning={morning} />
        </Layer>
      )}
      {isRinging && <RingingScreen morning={morning} />}
    </>
  );
}
