import { memo } from 'react';
import AffiliationNotice from '../../components/AffiliationNotice.jsx';
import Callout from '../../components/Callout.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import DetailsCard from './DetailsCard.jsx';
import PledgeCard from './PledgeCard.jsx';
import ProofCard from './ProofCard.jsx';
import TimeCard from './TimeCard.jsx';

function AlarmFields({ alarm, isPaused }) {
  const { t } = useLocale();
  return (
    <>
      {isPaused && (
        <Callout
          icon="pause-circle-outline"
          color="pledge"
          title={t('alarms.paused')}
          body={t('editor.pausedBody')}
        />
      )}
      <TimeCard alarmId={alarm.id} />
      <PledgeCard currency={alarm.currency} />
      <DetailsCard />
      <ProofCard alarm={alarm} />
      <AffiliationNotice />
    </>
  );
}

export default memo(AlarmFields);
