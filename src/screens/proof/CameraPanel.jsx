import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.jsx';
import FieldMessage from '../../components/FieldMessage.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import PhotoFrame from './PhotoFrame.jsx';

/**
 * `onPhoto(uri)` resolves to the reason for refusing the photo, or to null.
 * `children` are drawn over the viewfinder.
 */
export default function CameraPanel({ hint, onPhoto, onError, children }) {
  const { t } = useLocale();
  const { Viewfinder, haptics } = useServices();
  const viewfinderRef = useRef(null);
  const [isBusy, setIsBusy] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function takePhoto() {
    setIsBusy(true);
    setRefusal(null);
    try {
      const reason = await onPhoto(await viewfinderRef.current.capturePhoto());
      haptics.playFeedback(reason ? 'error' : 'success');
      setRefusal(reason);
    } catch {
      onError();
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <>
      <PhotoFrame>
        <Viewfinder
          ref={viewfinderRef}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </PhotoFrame>
      <FieldMessage variant="body" isCentered error={refusal} hint={hint} />
      <Button
        icon="camera"
        label={t('photo.take')}
        isBusy={isBusy}
        onPress={takePhoto}
      />
    </>
  );
}
