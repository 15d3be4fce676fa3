import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import ListCard from '../../components/ListCard.jsx';
import Screen from '../../components/Screen.jsx';
import TitleBar from '../../components/TitleBar.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectMornings } from '../../store/selectors.js';
import NextAlarmRow from './NextAlarmRow.jsx';
import ProofRow from './ProofRow.jsx';
import SnoozesCard from './SnoozesCard.jsx';
import WakeBanner from './WakeBanner.jsx';

const FORM_ROUTES = ['Editor', 'Amounts'];

/** Params: `morningId`, and `isNew` when the morning has only just ended. */
export default function ReceiptScreen({ navigation, route }) {
  const { t } = useLocale();
  const { morningId, isNew } = route.params;
  const morning = useSelector(state =>
    selectMornings(state).find(({ id }) => id === morningId),
  );

  function closeReceipt() {
    // A ring may have interrupted a form, whose draft must survive.
    const isEditing = navigation
      .getState()
      .routes.some(({ name }) => FORM_ROUTES.includes(name));
    if (isNew && !isEditing) {
      navigation.popTo('Tabs', { screen: 'Alarms' });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<TitleBar title={t('receipt.title')} />}
      footer={<Button label={t('common.done')} onPress={closeReceipt} />}
    >
      <WakeBanner morning={morning} />
      <ListCard>
        <ProofRow morning={morning} />
      </ListCard>
      <SnoozesCard morning={morning} />
      <ListCard>
        <NextAlarmRow morning={morning} />
      </ListCard>
    </Screen>
  );
}
