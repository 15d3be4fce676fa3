import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { LocaleContext } from '../hooks/useLocale.js';
import { selectLocale } from '../store/selectors.js';
import { ColorSchemeContext } from '../theme/index.js';

export default function AppearanceProvider({ children }) {
  const colorScheme = useColorScheme();
  const locale = useSelector(selectLocale);
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <LocaleContext value={locale}>{children}</LocaleContext>
    </ColorSchemeContext>
  );
}
