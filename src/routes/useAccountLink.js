import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices.js';

// The only link: the payment's return page leads here. It carries no data.
const ACCOUNT_URL = 'dawnate://account';

export function useAccountLink() {
  const navigation = useNavigation();
  const { links } = useServices();
  useEffect(() => {
    function handleUrl(url) {
      if (url?.startsWith(ACCOUNT_URL)) {
        navigation.popTo('Tabs', { screen: 'Account' });
      }
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links, navigation]);
}
