import { useDispatch, useSelector } from 'react-redux';
import Callout from '../../components/Callout.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectCheckoutNotice } from '../../store/selectors.js';
import { noticeChanged } from '../../store/slices/checkoutSlice.js';

const PROBLEM_CALLOUT = { icon: 'alert-circle-outline', color: 'pledge' };
const CALLOUTS = {
  paid: { icon: 'hand-heart', color: 'good' },
  cancelled: { icon: 'information-outline', color: 'link' },
  offline: { icon: 'wifi-off', color: 'pledge' },
};

export default function CheckoutNotice() {
  const dispatch = useDispatch();
  const { t, formatMoney } = useLocale();
  const notice = useSelector(selectCheckoutNotice);
  if (!notice) {
    return null;
  }
  const { type, amountMinor, currency } = notice;
  const amount = currency && formatMoney(amountMinor, currency);
  return (
    <Callout
      {...(CALLOUTS[type] ?? PROBLEM_CALLOUT)}
      title={t(`checkout.notice.${type}.title`)}
      body={t(`checkout.notice.${type}.body`, { amount })}
      onDismiss={() => dispatch(noticeChanged(null))}
    />
  );
}
