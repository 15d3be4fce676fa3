import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import { sumAmounts } from '../../domain/totals.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectBusyCheckoutId } from '../../store/selectors.js';
import { sendDonations } from '../../store/thunks/donationThunks.js';
import { SPACE } from '../../theme/index.js';
import CharityAmount from './CharityAmount.jsx';

// Longer totals, such as "TRY 100,000.00", do not fit a small phone at full size.
const MAX_DISPLAY_LENGTH = 10;

export default function UnpaidBanner({ currency, totals }) {
  const dispatch = useDispatch();
  const { t, formatMoney } = useLocale();
  const isBusy = useSelector(selectBusyCheckoutId) !== null;
  const sum = formatMoney(sumAmounts(totals), currency);
  return (
    <Banner>
      <AppText variant="label" color="onGradient">
        {t('account.unsent')}
      </AppText>
      <AppText
        variant={sum.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
        color="onGradient"
      >
        {sum}
      </AppText>
      {totals.length === 0 && (
        <AppText color="onGradient">{t('account.nothingToSend')}</AppText>
      )}
      {totals.map(total => (
        <CharityAmount
          key={total.balanceIds[0]}
          item={total}
          color="onGradient"
        />
      ))}
      {totals.some(total => total.isPayable) && (
        <Button
          variant="dawn"
          icon="open-in-new"
          label={t('account.send')}
          isBusy={isBusy}
          onPress={() => dispatch(sendDonations(currency))}
          style={styles.button}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACE.md },
});
