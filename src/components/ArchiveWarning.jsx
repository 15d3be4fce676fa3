import { useSelector } from 'react-redux';
import { useLocale } from '../hooks/useLocale.js';
import { selectArchive } from '../store/selectors.js';
import Callout from './Callout.jsx';

/** Says which months of an archive could not be read, if any. */
export default function ArchiveWarning({ archiveName, onRetry }) {
  const { t, formatDate, joinList } = useLocale();
  const { status, unreadableMonths } = useSelector(state =>
    selectArchive(state, archiveName),
  );
  if (status !== 'failed') {
    return null;
  }
  const months = joinList(
    unreadableMonths.map(month => formatDate(`${month}-01`, 'monthAndYear')),
  );
  const sentences = [
    months && t('history.unreadableMonths', { months }),
    t('history.unreadableBody'),
  ];
  return (
    <Callout
      icon="alert-circle-outline"
      color="pledge"
      title={t('history.unreadableTitle')}
      body={sentences.join(' ').trim()}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
