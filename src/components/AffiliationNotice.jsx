import { useLocale } from '../hooks/useLocale.js';
import Footnote from './Footnote.jsx';

export default function AffiliationNotice() {
  const { t } = useLocale();
  return <Footnote text={t('common.notice')} />;
}
