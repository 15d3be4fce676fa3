import { View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Row from '../../components/Row.jsx';
import { createRange } from '../../domain/collections.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles, RADIUS } from '../../theme/index.js';
import MathsProblem from './MathsProblem.jsx';

export default function MathsProof({ proof, progress, badge, onProgress }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <>
      <Row gap="xs">
        {createRange(proof.mathsCount).map(index => (
          <View
            key={index}
            style={[styles.segment, index <= progress && styles.reached]}
          />
        ))}
      </Row>
      <Row isSpread>
        <AppText variant="detail" color="quiet">
          {t('maths.position', {
            current: progress + 1,
            total: proof.mathsCount,
          })}
        </AppText>
        {badge}
      </Row>
      <MathsProblem
        level={proof.mathsLevel}
        onSolved={() => onProgress(progress + 1)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    flex: 1,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.line,
  },
  reached: { backgroundColor: colors.bar },
}));
