import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { selectSettings } from '../../store/selectors.js';
import {
  purchaseSubscription,
  restoreSubscription,
} from '../../store/thunks/subscriptionThunks.js';

/** `onSubscribed` also runs when the store approves a pending purchase. */
export function usePurchase(onSubscribed) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const { billing } = useServices();
  const showToast = useToast();
  const { isPro } = useSelector(selectSettings);
  const [wasPro] = useState(isPro);
  const [requestStatus, setRequestStatus] = useState('idle');
  const plan = useQuery({
    queryKey: ['plan'],
    queryFn: () => billing.getPlan(),
    enabled: !isPro,
  });

  const welcomeSubscriber = useEffectEvent(() => {
    showToast(t('subscription.welcome'));
    onSubscribed();
  });
  useEffect(() => {
    if (isPro && !wasPro) {
      welcomeSubscriber();
    }
  }, [isPro, wasPro]);

  async function runRequest(busyStatus, thunk) {
    setRequestStatus(busyStatus);
    setRequestStatus(await dispatch(thunk));
  }

  function getStatus() {
    if (isPro) {
      return 'active';
    }
    return plan.isError && requestStatus === 'idle'
      ? 'unavailable'
      : requestStatus;
  }

  function reloadPlan() {
    setRequestStatus('idle');
    plan.refetch();
  }

  return {
    status: getStatus(),
    price: plan.data?.displayPrice,
    isLoadingPrice: plan.isFetching,
    reloadPlan,
    buyPlan: () => runRequest('purchasing', purchaseSubscription()),
    restorePlan: () => runRequest('restoring', restoreSubscription()),
  };
}
