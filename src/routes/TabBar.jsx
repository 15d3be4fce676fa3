import { View } from 'react-native';
import AppText from '../components/AppText.jsx';
import Icon from '../components/Icon.jsx';
import IconButton from '../components/IconButton.jsx';
import Touchable from '../components/Touchable.jsx';
import { useAddAlarm } from '../hooks/useAddAlarm.js';
import { useLocale } from '../hooks/useLocale.js';
import UnsavedWarning from '../screens/failure/UnsavedWarning.jsx';
import { createThemedStyles, RADIUS, SHADOW, SPACE } from '../theme/index.js';

const ADD_BUTTON_SIZE = 56;
const TAB_ICONS = {
  Alarms: 'alarm',
  Mornings: 'weather-sunset-up',
  Charities: 'hand-heart-outline',
  Account: 'account-outline',
};

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useLocale();
  const addAlarm = useAddAlarm();
  const middleIndex = state.routes.length / 2;

  function renderTab({ key, name }, index) {
    const isSelected = index === state.index;
    const color = isSelected ? 'link' : 'quiet';
    return (
      <Touchable
        key={key}
        role="tab"
        label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, index === middleIndex && styles.afterAddButton]}
      >
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
        <AppText variant="tab" color={color} numberOfLines={1}>
          {t(`tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <UnsavedWarning />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(renderTab)}
        </View>
        <IconButton
          icon="plus"
          label={t('alarms.add')}
          color="onPrimary"
          onPress={addAlarm}
          style={styles.addButton}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  afterAddButton: { marginStart: ADD_BUTTON_SIZE + SPACE.sm },
  addButton: {
    position: 'absolute',
    top: -SPACE.lg,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    boxShadow: SHADOW.raised,
  },
}));
