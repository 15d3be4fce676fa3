import { useDispatch, useSelector } from 'react-redux';
import Screen from '../../components/Screen.jsx';
import TabHeader from '../../components/TabHeader.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useToast } from '../../hooks/useToast.js';
import { selectSettings } from '../../store/selectors.js';
import { changeSettings } from '../../store/thunks/settingsThunks.js';
import CharitySearch from './CharitySearch.jsx';

export default function CharitiesScreen() {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const showToast = useToast();
  const { defaultCharityId } = useSelector(selectSettings);

  function setDefaultCharity({ id, name }) {
    dispatch(changeSettings({ defaultCharityId: id }));
    showToast(t('charities.defaultSet', { charity: name }));
  }

  return (
    <Screen hasList header={<TabHeader title={t('tabs.Charities')} />}>
      <CharitySearch
        selectedId={defaultCharityId}
        selectedText={t('charities.default')}
        onChoose={setDefaultCharity}
      />
    </Screen>
  );
}
