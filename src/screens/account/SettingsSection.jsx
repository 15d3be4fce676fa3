import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import CurrencyRow from '../../components/CurrencyRow.jsx';
import ListCard from '../../components/ListCard.jsx';
import ListRow from '../../components/ListRow.jsx';
import OptionSheet from '../../components/OptionSheet.jsx';
import SectionTitle from '../../components/SectionTitle.jsx';
import SheetRow from '../../components/SheetRow.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { LANGUAGE_OPTIONS, LANGUAGES } from '../../i18n/languages.js';
import { selectSettings } from '../../store/selectors.js';
import { changeLanguage } from '../../store/thunks/settingsThunks.js';

export default function SettingsSection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t, formatMoney } = useLocale();
  const settings = useSelector(selectSettings);
  const confirmAmounts = currency =>
    navigation.navigate('Amounts', { currency });
  return (
    <>
      <SectionTitle title={t('settings.title')} />
      <ListCard>
        <CurrencyRow currency={settings.currency} onChange={confirmAmounts} />
        <ListRow
          icon="gauge"
          title={t('settings.limit')}
          subtitle={formatMoney(settings.monthlyLimitMinor, settings.currency)}
          onPress={() => confirmAmounts(settings.currency)}
        />
        <SheetRow
          icon="translate"
          title={t('settings.language')}
          subtitle={LANGUAGES[settings.language].name}
          renderSheet={sheetProps => (
            <OptionSheet
              {...sheetProps}
              options={LANGUAGE_OPTIONS}
              value={settings.language}
              onChange={language => dispatch(changeLanguage(language))}
            />
          )}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="alarm-check"
          title={t('readiness.title')}
          subtitle={t('readiness.rowHint')}
          onPress={() => navigation.navigate('Readiness')}
        />
        <ListRow
          icon="star-four-points-outline"
          title={t('subscription.title')}
          subtitle={
            settings.isPro ? t('subscription.plus') : t('subscription.freePlan')
          }
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('subscription.terms')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </>
  );
}
