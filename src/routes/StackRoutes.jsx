import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import TapBlocker from '../components/TapBlocker.jsx';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { useServices } from '../hooks/useServices.js';
import AboutScreen from '../screens/about/AboutScreen.jsx';
import AmountsScreen from '../screens/amounts/AmountsScreen.jsx';
import BedsideScreen from '../screens/bedside/BedsideScreen.jsx';
import CharityPickerScreen from '../screens/charities/CharityPickerScreen.jsx';
import EditorScreen from '../screens/editor/EditorScreen.jsx';
import FirstRunScreen from '../screens/firstRun/FirstRunScreen.jsx';
import PracticeScreen from '../screens/proof/PracticeScreen.jsx';
import SpotScreen from '../screens/proof/SpotScreen.jsx';
import ReadinessScreen from '../screens/readiness/ReadinessScreen.jsx';
import ReceiptScreen from '../screens/receipt/ReceiptScreen.jsx';
import SubscriptionScreen from '../screens/subscription/SubscriptionScreen.jsx';
import { selectSettings } from '../store/selectors.js';
import { useColors, useIsDark } from '../theme/index.js';
import TabRoutes from './TabRoutes.jsx';

const Stack = createNativeStackNavigator();

function renderLayout({ state, children }) {
  return (
    <>
      {children}
      <TapBlocker key={state.routes[state.index].key} />
    </>
  );
}

export default function StackRoutes() {
  const colors = useColors();
  const isDark = useIsDark();
  const { locale } = useServices();
  const isMotionReduced = useReducedMotion();
  const hasCompletedFirstRun = useSelector(
    state => selectSettings(state).hasCompletedFirstRun,
  );
  const screenOptions = {
    headerShown: false,
    contentStyle: { backgroundColor: colors.page },
    animation: isMotionReduced ? 'none' : 'default',
  };
  // Not `presentation: 'modal'`: a native modal would cover a ringing alarm.
  const modalOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    animationDuration: 250,
  };

  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      direction={locale.isRightToLeft() ? 'rtl' : 'ltr'}
    >
      <Stack.Navigator layout={renderLayout} screenOptions={screenOptions}>
        {hasCompletedFirstRun ? (
          <Stack.Screen name="Tabs" component={TabRoutes} />
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Amounts" component={AmountsScreen} />
        <Stack.Screen name="CharityPicker" component={CharityPickerScreen} />
        <Stack.Screen name="Readiness" component={ReadinessScreen} />
        <Stack.Screen name="Spot" component={SpotScreen} />
        <Stack.Group screenOptions={modalOptions}>
          <Stack.Screen name="Bedside" component={BedsideScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
