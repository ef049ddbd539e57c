import { LegendList } from '@legendapp/list/react-native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import SearchIcon from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { excerpt } from '@/domain/search-text';
import { EntryRow, ROW_HEIGHT } from '@/features/common/entry-row';
import { FROM_NEWEST, PAGE_SIZE } from '@/journal/entries/pages';
import { searchEntries, type Search } from '@/journal/entries/search';
import { useJournal } from '@/state/journal';
import { Emblem, EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/theme';

export function SearchResults({ terms, moods }: Search) {
  const { t } = useTranslation();
  const journal = useJournal();
  const asked = terms.length > 0 || moods.length > 0;
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['entries', 'search', terms, moods],
    queryFn: async ({ pageParam }) => {
      const { entries, next } = await searchEntries(journal, { terms, moods }, pageParam);
      const matches = entries.map((entry) => ({ entry, line: excerpt(entry.note, terms) }));
      return { matches, next, search: `${moods} ${terms}` };
    },
    initialPageParam: FROM_NEWEST,
    getNextPageParam: (page) => page.next,
    placeholderData: asked ? keepPreviousData : undefined,
    enabled: asked,
    gcTime: 0,
  });

  const matches = data?.pages.flatMap((page) => page.matches);
  if (!matches?.length) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          picture={<Emblem icon={SearchIcon} />}
          title={t(matches ? 'search.noneTitle' : 'search.promptTitle')}
        >
          <Notice kind="status" centered>
            {t(matches ? 'search.noneMessage' : 'search.promptMessage')}
          </Notice>
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <>
      <Notice kind="status" variant="caption" style={styles.count}>
        {hasNextPage
          ? t('search.foundMore', { total: PAGE_SIZE })
          : t('search.found', { count: matches.length })}
      </Notice>
      <LegendList
        data={matches}
        dataKey={data?.pages[0]?.search}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <EntryRow {...item} />}
        estimatedItemSize={ROW_HEIGHT}
        recycleItems
        onEndReached={() => void (hasNextPage && fetchNextPage({ cancelRefetch: false }))}
        onEndReachedThreshold={2}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: space.page },
  count: { paddingHorizontal: space.page, paddingBottom: space.xs },
  list: { flex: 1 },
});
