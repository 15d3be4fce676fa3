import { useIsFocused } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import AffiliationNotice from '../../components/AffiliationNotice.jsx';
import BrandBanner from '../../components/BrandBanner.jsx';
import Button from '../../components/Button.jsx';
import CurrencyRow from '../../components/CurrencyRow.jsx';
import LimitField from '../../components/LimitField.jsx';
import ListCard from '../../components/ListCard.jsx';
import ListRow from '../../components/ListRow.jsx';
import Screen from '../../components/Screen.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { LIMIT_RANGE, parseAmount } from '../../domain/amount.js';
import { getDefaultAmounts } from '../../domain/currencies.js';
import { useLocale } from '../../hooks/useLocale.js';
import { LANGUAGE_OPTIONS } from '../../i18n/languages.js';
import { selectCharity, selectSettings } from '../../store/selectors.js';
import {
  changeLanguage,
  changeSettings,
} from '../../store/thunks/settingsThunks.js';
import { RADIUS, SPACE } from '../../theme/index.js';

export default function FirstRunScreen({ navigation }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { t, formatAmount } = useLocale();
  const settings = useSelector(selectSettings);
  const charity = useSelector(state =>
    selectCharity(state, settings.defaultCharityId),
  );
  const form = useForm({
    mode: 'onTouched',
    values: { limit: formatAmount(settings.monthlyLimitMinor) },
  });
  const readLimitMinor = () =>
    parseAmount(form.getValues('limit'), LIMIT_RANGE).minor ??
    settings.monthlyLimitMinor;

  function chooseLanguage(language) {
    // A change of direction restarts the app.
    dispatch(changeSettings({ monthlyLimitMinor: readLimitMinor() }));
    dispatch(changeLanguage(language));
  }

  // A suggested limit follows the currency, and a typed one stays.
  function chooseCurrency(currency) {
    const isSuggested =
      readLimitMinor() === getDefaultAmounts(settings.currency).limitMinor;
    const monthlyLimitMinor = isSuggested
      ? getDefaultAmounts(currency).limitMinor
      : readLimitMinor();
    dispatch(changeSettings({ currency, monthlyLimitMinor }));
  }

  function completeFirstRun() {
    const monthlyLimitMinor = readLimitMinor();
    dispatch(changeSettings({ monthlyLimitMinor, hasCompletedFirstRun: true }));
  }

  return (
    <Screen
      footer={
        <Button
          label={t('firstRun.start')}
          onPress={form.handleSubmit(completeFirstRun)}
        />
      }
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <BrandBanner
        title={t('common.appName')}
        subtitle={t('common.tagline')}
        style={[styles.banner, { paddingTop: insets.top + SPACE.xxl }]}
      />
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={chooseLanguage}
      />
      <FormProvider {...form}>
        <ListCard>
          <CurrencyRow currency={settings.currency} onChange={chooseCurrency} />
          <LimitField currency={settings.currency} />
          <ListRow
            icon="hand-heart-outline"
            title={t('firstRun.defaultCharity')}
            subtitle={charity?.name ?? t('firstRun.optional')}
            onPress={() =>
              navigation.navigate('CharityPicker', {
                purpose: 'default',
                selectedId: charity?.id,
              })
            }
          />
        </ListCard>
      </FormProvider>
      <AffiliationNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: -SPACE.lg,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.sheet,
    borderTopStartRadius: 0,
    borderTopEndRadius: 0,
  },
});
