import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Footnote from '../../components/Footnote.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import { checkPhoto } from '../../store/thunks/photoThunks.js';
import CameraPanel from './CameraPanel.jsx';
import DeviceProof from './DeviceProof.jsx';
import ProofUnavailable from './ProofUnavailable.jsx';

export default function PhotoProof({
  proof,
  spot,
  badge,
  onProgress,
  onFallback,
}) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const { photos } = useServices();
  const [isSpotLost, setIsSpotLost] = useState(Boolean(proof.spotId) && !spot);

  async function handlePhoto(uri) {
    if (!(await dispatch(checkPhoto(uri, spot)))) {
      return t('photo.mismatch');
    }
    onProgress(1);
    return null;
  }

  if (isSpotLost) {
    return <ProofUnavailable reason="spotLost" onFallback={onFallback} />;
  }
  return (
    <DeviceProof device="camera" badge={badge} onFallback={onFallback}>
      {reportError => (
        <>
          <CameraPanel
            hint={spot ? t('photo.alignHint') : t('photo.anyHint')}
            onPhoto={handlePhoto}
            onError={reportError}
          >
            {spot && (
              <Image
                aria-hidden
                source={{ uri: photos.getSpotUri(spot.photoUri) }}
                onError={() => setIsSpotLost(true)}
                style={[StyleSheet.absoluteFill, styles.guide]}
              />
            )}
          </CameraPanel>
          <Footnote icon="lock-outline" text={t('photo.privacy')} />
        </>
      )}
    </DeviceProof>
  );
}

const styles = StyleSheet.create({
  guide: { opacity: 0.3 },
});
