import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Footnote from '../../components/Footnote.jsx';
import Screen from '../../components/Screen.jsx';
import StackHeader from '../../components/StackHeader.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectIsMorningShowing } from '../../store/selectors.js';
import { createSpot } from '../../store/thunks/photoThunks.js';
import CameraPanel from './CameraPanel.jsx';
import DeviceGate from './DeviceGate.jsx';
import SpotReview from './SpotReview.jsx';

/** Params: the draft's `spot`, or null. The editor saves or discards the result. */
export default function SpotScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const [spot, setSpot] = useState(route.params.spot);
  // A real morning needs the camera for itself.
  const isMorningShowing = useSelector(selectIsMorningShowing);

  async function handlePhoto(uri) {
    const result = await dispatch(createSpot(uri));
    if (result.defect) {
      return t(`spot.defect.${result.defect}`);
    }
    setSpot(result.spot);
    return null;
  }

  function returnSpot(chosenSpot) {
    const params = { formChanges: { spot: chosenSpot } };
    navigation.popTo('Editor', params, { merge: true });
  }

  return (
    <Screen header={<StackHeader title={t('spot.title')} />}>
      {spot && (
        <SpotReview
          spot={spot}
          onUse={() => returnSpot(spot)}
          onRetake={() => setSpot(null)}
          onRemove={() => returnSpot(null)}
        />
      )}
      {!spot && !isMorningShowing && (
        <DeviceGate device="camera">
          {reportError => (
            <CameraPanel
              hint={t('spot.hint')}
              onPhoto={handlePhoto}
              onError={reportError}
            />
          )}
        </DeviceGate>
      )}
      <Footnote icon="lock-outline" text={t('spot.privacy')} />
    </Screen>
  );
}
