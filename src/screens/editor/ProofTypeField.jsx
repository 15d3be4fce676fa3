import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import CardSection from '../../components/CardSection.jsx';
import FieldMessage from '../../components/FieldMessage.jsx';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { PROOF_TYPES } from '../../domain/proofs.js';
import { isProofLocked } from '../../domain/tier.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectSettings } from '../../store/selectors.js';
import {
  createThemedStyles,
  PROOF_ICONS,
  RADIUS,
  SPACE,
} from '../../theme/index.js';

export default function ProofTypeField({ alarm }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const settings = useSelector(selectSettings);
  const { field } = useController({ name: 'proofType' });

  function offerSubscription(proofType) {
    const editorParams = { formChanges: { proofType } };
    navigation.navigate('Subscription', { editorParams });
  }

  function renderOption(proofType) {
    const name = t(`proof.type.${proofType}`);
    const isSelected = proofType === field.value;
    const isLocked = isProofLocked(proofType, settings, alarm);
    const color = isSelected ? 'onPrimary' : 'quiet';
    const chooseProof = isLocked ? offerSubscription : field.onChange;
    return (
      <Touchable
        key={proofType}
        role="radio"
        label={isLocked ? t('editor.proofLocked', { proof: name }) : name}
        aria-checked={isSelected}
        onPress={() => chooseProof(proofType)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Icon name={PROOF_ICONS[proofType]} color={color} />
        <AppText variant="pill" color={color}>
          {name}
        </AppText>
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock" size={12} color="pledge" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <CardSection>
      <AppText variant="strong">{t('editor.proof')}</AppText>
      <View
        role="radiogroup"
        aria-label={t('editor.proof')}
        style={styles.options}
      >
        {PROOF_TYPES.map(renderOption)}
      </View>
      <FieldMessage hint={t(`editor.proofHint.${field.value}`)} />
    </CardSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.primary },
  lock: { position: 'absolute', top: SPACE.xs, end: SPACE.xs },
}));
