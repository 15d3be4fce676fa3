import { useDispatch } from 'react-redux';
import Screen from '../../components/Screen.jsx';
import StackHeader from '../../components/StackHeader.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useToast } from '../../hooks/useToast.js';
import { movePledges } from '../../store/thunks/charityThunks.js';
import { changeSettings } from '../../store/thunks/settingsThunks.js';
import CharitySearch from './CharitySearch.jsx';

/**
 * Params: `purpose` is 'alarm' (the editor's field), 'default', or 'pledges'
 * with the `source` of the pledges to move. `selectedId` is optional.
 */
export default function CharityPickerScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const showToast = useToast();
  const { purpose, selectedId, source } = route.params;

  function chooseCharity({ id, name }) {
    if (purpose === 'alarm') {
      const params = { formChanges: { charityId: id } };
      navigation.popTo('Editor', params, { merge: true });
      return;
    }
    if (purpose === 'pledges') {
      dispatch(movePledges(source, id));
      showToast(t('charities.pledgesMoved', { charity: name }));
    } else {
      dispatch(changeSettings({ defaultCharityId: id }));
    }
    navigation.goBack();
  }

  return (
    <Screen hasList header={<StackHeader title={t('charities.choose')} />}>
      <CharitySearch
        selectedId={selectedId}
        selectedText={t('charities.chosen')}
        onChoose={chooseCharity}
      />
    </Screen>
  );
}
