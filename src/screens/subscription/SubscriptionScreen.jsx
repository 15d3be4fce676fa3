import BrandBanner from '../../components/BrandBanner.jsx';
import Button from '../../components/Button.jsx';
import Callout from '../../components/Callout.jsx';
import ListCard from '../../components/ListCard.jsx';
import ListRow from '../../components/ListRow.jsx';
import Screen from '../../components/Screen.jsx';
import StackHeader from '../../components/StackHeader.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { PROOF_ICONS } from '../../theme/index.js';
import PurchaseFooter from './PurchaseFooter.jsx';
import { usePurchase } from './usePurchase.js';

const STATUS_CALLOUTS = {
  active: { icon: 'check-circle', color: 'good' },
  pending: { icon: 'timer-sand', color: 'pledge' },
  notFound: { icon: 'information-outline', color: 'pledge' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  unavailable: { icon: 'store-off-outline', color: 'danger' },
};

/** Params: `editorParams`, to carry on in the editor after a purchase. */
export default function SubscriptionScreen({ navigation, route }) {
  const { t } = useLocale();
  const editorParams = route.params?.editorParams;
  const purchase = usePurchase(() => {
    if (editorParams) {
      // Returns to an open editor, or replaces this screen with a new one.
      navigation.popTo('Editor', editorParams, { merge: true });
    }
  });
  const { status } = purchase;

  return (
    <Screen
      header={<StackHeader title={t('subscription.title')} exit="close" />}
      footer={<PurchaseFooter {...purchase} />}
    >
      {status in STATUS_CALLOUTS && (
        <Callout
          {...STATUS_CALLOUTS[status]}
          title={t(`subscription.status.${status}.title`)}
          body={t(`subscription.status.${status}.body`)}
        />
      )}
      <BrandBanner
        title={t('subscription.plus')}
        subtitle={t('subscription.tagline')}
      />
      <ListCard>
        <ListRow
          icon="alarm-multiple"
          title={t('subscription.alarmsTitle')}
          subtitle={t('subscription.alarmsHint')}
        />
        <ListRow
          icon={PROOF_ICONS.photo}
          title={t('proof.name.photo')}
          subtitle={t('subscription.photoHint')}
        />
        <ListRow
          icon={PROOF_ICONS.steps}
          title={t('proof.name.steps')}
          subtitle={t('subscription.stepsHint')}
        />
      </ListCard>
      <Callout icon="heart" body={t('subscription.donatingIsFree')} />
      <Button
        variant="text"
        label={t('subscription.terms')}
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
