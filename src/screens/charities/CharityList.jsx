import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AffiliationNotice from '../../components/AffiliationNotice.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { saveCharity } from '../../store/thunks/charityThunks.js';
import { SPACE } from '../../theme/index.js';
import CharityCard from './CharityCard.jsx';
import SearchProblem from './SearchProblem.jsx';
import { useCharities } from './useCharities.js';

function CharityList({ query, country, selectedId, selectedText, onChoose }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  const listRef = useRef(null);
  const { charities, status, isSavedList, loadMore, retry } = useCharities(
    query,
    country,
  );
  const isEmpty = charities.length === 0;

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query, country]);

  function chooseCharity(charity) {
    Keyboard.dismiss();
    if (!isSavedList) {
      dispatch(saveCharity(charity));
    }
    onChoose(charity);
  }

  function renderFooter() {
    if (status === 'loading') {
      return <Skeleton rowCount={isEmpty ? 6 : 1} />;
    }
    if (isEmpty) {
      const reason = isSavedList ? 'noSaved' : 'noResults';
      return (
        <EmptyState
          icon="magnify"
          title={t(`charities.${reason}.title`)}
          body={t(`charities.${reason}.body`)}
        />
      );
    }
    return isSavedList ? null : (
      <SearchProblem status={status} onRetry={retry} />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={charities}
      keyExtractor={charity => charity.id}
      renderItem={({ item }) => (
        <CharityCard
          charity={item}
          selectedText={item.id === selectedId ? selectedText : null}
          onPress={() => chooseCharity(item)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {isSavedList && <SearchProblem status={status} onRetry={retry} />}
          <AffiliationNotice />
        </View>
      }
      ListFooterComponent={renderFooter()}
      contentContainerStyle={{
        paddingHorizontal: SPACE.lg,
        paddingBottom: insets.bottom + SPACE.xxl,
      }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
    />
  );
}

export default memo(CharityList);

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
});
