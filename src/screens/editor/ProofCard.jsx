import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import Callout from '../../components/Callout.jsx';
import CardSection from '../../components/CardSection.jsx';
import ListCard from '../../components/ListCard.jsx';
import ListRow from '../../components/ListRow.jsx';
import { PROOF_DEVICES } from '../../domain/proofs.js';
import { isProofIncluded } from '../../domain/tier.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectSettings } from '../../store/selectors.js';
import { parseProof } from './formValues.js';
import IntegerField from './IntegerField.jsx';
import MathsLevelField from './MathsLevelField.jsx';
import PermissionWarning from './PermissionWarning.jsx';
import ProofTypeField from './ProofTypeField.jsx';

export default function ProofCard({ alarm }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { getValues } = useFormContext();
  const [proofType, spot] = useWatch({ name: ['proofType', 'spot'] });
  const isIncluded = useSelector(state =>
    isProofIncluded(proofType, selectSettings(state)),
  );
  const device = PROOF_DEVICES[proofType];

  function startPractice() {
    const proof = parseProof(getValues(), alarm);
    navigation.navigate('Practice', { proof, spot });
  }

  return (
    <ListCard>
      <ProofTypeField alarm={alarm} />
      {proofType === 'maths' && <MathsLevelField />}
      {proofType === 'maths' && <IntegerField name="mathsCount" stepSize={1} />}
      {proofType === 'steps' && (
        <IntegerField name="stepTarget" stepSize={10} />
      )}
      {proofType === 'photo' && isIncluded && (
        <ListRow
          icon={spot ? 'image-check-outline' : 'camera-plus-outline'}
          title={t('spot.title')}
          subtitle={spot ? t('editor.spotSet') : t('editor.spotUnset')}
          onPress={() => navigation.navigate('Spot', { spot })}
        />
      )}
      {proofType !== 'none' && isIncluded && (
        <CardSection>
          {device && <PermissionWarning key={device} device={device} />}
          <Button
            variant="tinted"
            icon="play"
            label={t('editor.tryProof')}
            onPress={startPractice}
          />
        </CardSection>
      )}
      {!isIncluded && (
        <CardSection>
          <Callout
            icon="pause-circle-outline"
            color="pledge"
            body={t('editor.proofLapsed')}
          />
        </CardSection>
      )}
    </ListCard>
  );
}
