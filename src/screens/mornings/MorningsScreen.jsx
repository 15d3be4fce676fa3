import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import ArchiveWarning from '../../components/ArchiveWarning.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import TabHeader from '../../components/TabHeader.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { SPACE } from '../../theme/index.js';
import ChartCard from './ChartCard.jsx';
import MorningRow from './MorningRow.jsx';
import SummaryFigures from './SummaryFigures.jsx';
import { useMorningHistory } from './useMorningHistory.js';

export default function MorningsScreen() {
  const { t } = useLocale();
  const { rows, summary, status, today, loadMore, reload } =
    useMorningHistory();
  const header = <TabHeader title={t('tabs.Mornings')} />;
  const warning = <ArchiveWarning archiveName="mornings" onRetry={reload} />;

  if (status === 'loading' || rows.length === 0) {
    return (
      <Screen header={header}>
        {warning}
        {status === 'loading' && <Skeleton rowCount={4} />}
        {status === 'ready' && (
          <EmptyState
            title={t('mornings.emptyTitle')}
            body={t('mornings.emptyBody')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen hasList header={header}>
      <FlashList
        data={rows}
        keyExtractor={row => row.morning.id}
        getItemType={row => (row.isFirstOfMonth ? 'headed' : 'plain')}
        renderItem={({ item }) => <MorningRow {...item} today={today} />}
        ListHeaderComponent={
          <View style={styles.overview}>
            {warning}
            <SummaryFigures summary={summary} />
            <ChartCard days={summary.days} today={today} />
          </View>
        }
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
  overview: { gap: SPACE.md },
});
