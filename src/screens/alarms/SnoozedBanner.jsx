import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import { getRingId } from '../../domain/morning.js';
import { useLocale } from '../../hooks/useLocale.js';
import { formatRingTitle, formatSnoozeTally } from '../../i18n/ringText.js';
import { selectZone } from '../../store/selectors.js';
import { getUp } from '../../store/thunks/morningThunks.js';
import { SPACE } from '../../theme/index.js';

export default function SnoozedBanner({ morning }) {
  const dispatch = useDispatch();
  const locale = useLocale();
  const { t, formatInstant } = locale;
  const zone = useSelector(selectZone);
  return (
    <Banner>
      <AppText variant="label" color="onGradient">
        {formatRingTitle(morning, locale)}
      </AppText>
      <AppText variant="title" color="onGradient">
        {t('alarms.snoozedUntil', {
          time: formatInstant(morning.ringAt, zone),
        })}
      </AppText>
      <AppText variant="label" color="onGradient">
        {formatSnoozeTally(morning, locale)}
      </AppText>
      <Button
        variant="dawn"
        label={t('alarms.getUpNow')}
        onPress={() => dispatch(getUp(getRingId(morning)))}
        style={styles.button}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACE.sm },
});
