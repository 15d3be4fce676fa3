import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../hooks/useLocale.js';
import IconButton from './IconButton.jsx';
import TitleBar from './TitleBar.jsx';

const EXIT_ICONS = { back: 'arrow-left', close: 'close', cancel: 'close' };

/** `exit` chooses the icon and the name of the button that leaves the screen. */
export default function StackHeader({ title, exit = 'back', action }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <TitleBar
      title={title}
      leading={
        <IconButton
          icon={EXIT_ICONS[exit]}
          label={t(`exit.${exit}`)}
          onPress={() => navigation.goBack()}
        />
      }
      trailing={action}
    />
  );
}
