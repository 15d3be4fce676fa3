import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import Callout from '../../components/Callout.jsx';
import Footnote from '../../components/Footnote.jsx';
import ListCard from '../../components/ListCard.jsx';
import ListRow from '../../components/ListRow.jsx';
import Screen from '../../components/Screen.jsx';
import StackHeader from '../../components/StackHeader.jsx';
import { getReadinessStatus } from '../../domain/readiness.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useToast } from '../../hooks/useToast.js';
import { selectReadinessChecks } from '../../store/selectors.js';
import { startTestRing } from '../../store/thunks/morningThunks.js';
import { refreshReadiness } from '../../store/thunks/readinessThunks.js';
import CheckRow from './CheckRow.jsx';

// The volume keys change a check without any event.
const POLL_INTERVAL_MS = 2000;

const STATUS_CALLOUTS = {
  ready: { icon: 'alarm-check', color: 'good' },
  uncertain: { icon: 'alert-circle-outline', color: 'pledge' },
  blocked: { icon: 'alarm-off', color: 'danger' },
};

export default function ReadinessScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const showToast = useToast();
  const checks = useSelector(selectReadinessChecks);
  const status = getReadinessStatus(checks);

  useEffect(() => {
    const timer = setInterval(
      () => dispatch(refreshReadiness()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch]);

  function testRing() {
    dispatch(startTestRing());
    showToast(t('readiness.testRingStarted'));
  }

  return (
    <Screen
      header={<StackHeader title={t('readiness.title')} />}
      footer={
        <Button
          icon="bell-ring-outline"
          label={t('readiness.testRing')}
          onPress={testRing}
        />
      }
    >
      <Callout
        {...STATUS_CALLOUTS[status]}
        title={t(`readiness.status.${status}.title`)}
        body={t(`readiness.status.${status}.body`)}
      />
      <ListCard>
        {checks.map(check => (
          <CheckRow key={check.id} check={check} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="weather-night"
          title={t('bedside.title')}
          subtitle={t('bedside.rowHint')}
          onPress={() => navigation.navigate('Bedside')}
        />
      </ListCard>
      <Footnote text={t('readiness.limits')} />
    </Screen>
  );
}
