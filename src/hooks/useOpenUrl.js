import { useLocale } from './useLocale.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

export function useOpenUrl() {
  const { links } = useServices();
  const { t } = useLocale();
  const showToast = useToast();
  return url =>
    links.openUrl(url).catch(() => showToast(t('account.linkFailed')));
}
