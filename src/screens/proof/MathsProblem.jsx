import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import FieldMessage from '../../components/FieldMessage.jsx';
import { createProblem, MAX_ANSWER_DIGITS } from '../../domain/maths.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import { createThemedStyles, RADIUS, SIZE } from '../../theme/index.js';
import Keypad from './Keypad.jsx';

export default function MathsProblem({ level, onSolved }) {
  const styles = useStyles();
  const { t, formatNumber } = useLocale();
  const { haptics } = useServices();
  const [problem, setProblem] = useState(() =>
    createProblem(level, Math.random),
  );
  const [digits, setDigits] = useState([]);
  const [isWrong, setIsWrong] = useState(false);

  function checkAnswer() {
    const isCorrect = Number(digits.join('')) === problem.answer;
    haptics.playFeedback(isCorrect ? 'success' : 'error');
    setDigits([]);
    setIsWrong(!isCorrect);
    if (isCorrect) {
      setProblem(createProblem(level, Math.random));
      onSolved();
    }
  }

  const formatTerm = term =>
    typeof term === 'number' ? formatNumber(term) : term;
  const problemText = problem.terms.map(formatTerm).join(' ');
  useAnnouncement(problemText);
  return (
    <>
      <Banner isCentered style={styles.problem}>
        <AppText
          role="heading"
          variant={problem.terms.length > 3 ? 'display' : 'hero'}
          color="onGradient"
          isCentered
        >
          {problemText}
        </AppText>
      </Banner>
      <View
        style={[
          styles.answer,
          isWrong && digits.length === 0 && styles.wrongAnswer,
        ]}
      >
        {digits.length > 0 ? (
          <AppText variant="time" isCentered>
            {digits.map(formatTerm).join('')}
          </AppText>
        ) : (
          <FieldMessage
            variant="body"
            isCentered
            error={isWrong && t('maths.wrong')}
            hint={t('maths.answer')}
          />
        )}
      </View>
      <Keypad
        onDigit={digit =>
          setDigits([...digits, digit].slice(0, MAX_ANSWER_DIGITS))
        }
        onErase={() => setDigits(digits.slice(0, -1))}
        onSubmit={() => digits.length > 0 && checkAnswer()}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  problem: { flexGrow: 1, maxHeight: 240 },
  answer: {
    minHeight: SIZE.row,
    justifyContent: 'center',
    marginBottom: 'auto',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.link,
    backgroundColor: colors.card,
  },
  wrongAnswer: { borderColor: colors.danger },
}));
