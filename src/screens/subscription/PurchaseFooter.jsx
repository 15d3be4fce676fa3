import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Row from '../../components/Row.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useServices } from '../../hooks/useServices.js';

export default function PurchaseFooter({
  status,
  price,
  isLoadingPrice,
  reloadPlan,
  buyPlan,
  restorePlan,
}) {
  const { t } = useLocale();
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  const isActive = status === 'active';
  const isBusy = status === 'purchasing' || status === 'restoring';
  return (
    <>
      {!isActive && price && (
        <Button
          label={t('subscription.subscribe', { price })}
          isBusy={status === 'purchasing'}
          disabled={isBusy}
          onPress={buyPlan}
        />
      )}
      {!isActive && !price && (
        <Button
          label={
            isLoadingPrice ? t('subscription.loadingPrice') : t('common.retry')
          }
          isBusy={isLoadingPrice}
          onPress={reloadPlan}
        />
      )}
      <AppText variant="caption" color="quiet" isCentered>
        {t('subscription.renewal')}
      </AppText>
      <Row isWrapping style={styles.links}>
        {!isActive && (
          <Button
            variant="text"
            label={t('subscription.restore')}
            isBusy={status === 'restoring'}
            disabled={isBusy}
            onPress={restorePlan}
          />
        )}
        <Button
          variant="text"
          label={t('subscription.manage')}
          onPress={() => openUrl(billing.manageUrl())}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly' },
});
