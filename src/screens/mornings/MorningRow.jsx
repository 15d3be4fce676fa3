import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Divider from '../../components/Divider.jsx';
import ListRow from '../../components/ListRow.jsx';
import Pill from '../../components/Pill.jsx';
import SectionTitle from '../../components/SectionTitle.jsx';
import { getMorningTime, isFirstRingWakeUp } from '../../domain/history.js';
import { getOutcome } from '../../domain/morning.js';
import { getProofRun } from '../../domain/proofs.js';
import { getPledgedMinor } from '../../domain/totals.js';
import { useLocale } from '../../hooks/useLocale.js';
import {
  createThemedStyles,
  PROOF_ICONS,
  RADIUS,
  SPACE,
} from '../../theme/index.js';

const OUTCOME_COLORS = {
  passed: 'link',
  none: 'link',
  abandoned: 'pledge',
  unanswered: 'quiet',
};

function MorningRow({ morning, isFirstOfMonth, isLastOfMonth, today }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, joinDetails } = locale;
  const { localDate, snoozes } = morning;
  const outcome = getOutcome(morning);
  const proof = t(`proof.type.${morning.proofType}`);
  const total =
    snoozes.length > 0 &&
    locale.formatMoney(getPledgedMinor(morning), morning.currency);
  const firstRing = isFirstRingWakeUp(morning) && t('mornings.firstRing');

  return (
    <>
      {isFirstOfMonth && (
        <SectionTitle
          title={locale.formatDate(localDate, 'monthAndYear')}
          style={styles.month}
        />
      )}
      <View
        style={[
          styles.row,
          isFirstOfMonth && styles.first,
          isLastOfMonth && styles.last,
        ]}
      >
        <ListRow
          icon={
            outcome === 'unanswered'
              ? 'alarm-off'
              : PROOF_ICONS[getProofRun(morning)]
          }
          iconColor={OUTCOME_COLORS[outcome]}
          title={joinDetails([
            locale.formatRelativeDay(localDate, today),
            locale.formatTime(getMorningTime(morning)),
          ])}
          subtitle={joinDetails([
            snoozes.length > 0 &&
              t('mornings.snoozes', { count: snoozes.length }),
            t(`mornings.outcome.${outcome}`, { proof }),
          ])}
          trailing={
            firstRing ? (
              <Pill color="good" text={firstRing} />
            ) : (
              <AppText variant="strong">{total}</AppText>
            )
          }
          trailingLabel={firstRing || total}
          onPress={() =>
            navigation.navigate('Receipt', { morningId: morning.id })
          }
        />
        {!isLastOfMonth && <Divider />}
      </View>
    </>
  );
}

export default memo(MorningRow);

const useStyles = createThemedStyles(colors => ({
  month: { paddingTop: SPACE.xl, paddingBottom: SPACE.md },
  row: { paddingHorizontal: SPACE.lg, backgroundColor: colors.card },
  first: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  last: {
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
}));
