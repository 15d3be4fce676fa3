import { Image, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Row from '../../components/Row.jsx';
import TapBlocker from '../../components/TapBlocker.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import PhotoFrame from './PhotoFrame.jsx';

export default function SpotReview({ spot, onUse, onRetake, onRemove }) {
  const { t } = useLocale();
  const { photos } = useServices();
  return (
    <>
      <PhotoFrame>
        <Image
          accessible
          role="img"
          aria-label={t('spot.picture')}
          source={{ uri: photos.getSpotUri(spot.photoUri) }}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      <AppText color="quiet" isCentered>
        {t('spot.registered')}
      </AppText>
      <Button label={t('spot.use')} onPress={onUse} />
      <Row isWrapping>
        <Button
          variant="tinted"
          label={t('spot.retake')}
          onPress={onRetake}
          style={styles.button}
        />
        <Button
          variant="danger"
          label={t('spot.remove')}
          onPress={onRemove}
          style={styles.button}
        />
      </Row>
      <TapBlocker />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
