import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import CardSection from '../../components/CardSection.jsx';
import ListCard from '../../components/ListCard.jsx';
import ListRow from '../../components/ListRow.jsx';
import Row from '../../components/Row.jsx';
import { getCheckoutStage } from '../../domain/donations.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectBusyCheckoutId } from '../../store/selectors.js';
import {
  cancelCheckout,
  resumeCheckout,
} from '../../store/thunks/donationThunks.js';
import CharityAmount from './CharityAmount.jsx';

export default function CheckoutCard({ checkout }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const isBusy = useSelector(selectBusyCheckoutId) === checkout.id;
  const stage = getCheckoutStage(checkout);
  const cancelPayment = () => dispatch(cancelCheckout(checkout.id));
  return (
    <ListCard>
      <ListRow
        icon={stage === 'processing' ? 'bank-outline' : 'timer-sand'}
        iconColor="pledge"
        title={t(`checkout.stage.${stage}.title`)}
        subtitle={t(`checkout.stage.${stage}.body`)}
      />
      <CardSection>
        {checkout.donations.map(donation => (
          <CharityAmount key={donation.id} item={donation} />
        ))}
        {stage === 'open' && (
          <Row isWrapping>
            <Button
              label={t('checkout.resume')}
              isBusy={isBusy}
              onPress={() => dispatch(resumeCheckout(checkout.id))}
              style={styles.button}
            />
            <Button
              variant="tinted"
              label={t('exit.cancel')}
              disabled={isBusy}
              onPress={cancelPayment}
              style={styles.button}
            />
          </Row>
        )}
        {stage === 'cancelling' && (
          <Button
            variant="tinted"
            label={t('common.retry')}
            isBusy={isBusy}
            onPress={cancelPayment}
          />
        )}
      </CardSection>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
