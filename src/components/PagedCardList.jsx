import { flattenPages } from '../services/pagination';
import { CardList } from './CardList';
import { EmptyState } from './EmptyState';
import { NextPageState } from './NextPageState';
import { QueryState } from './QueryState';
import { StaleDataBanner } from './StaleDataBanner';

/** A CardList of an infinite `query`, with its states. `emptyState` is an EmptyState's props. */
export function PagedCardList({ query, header, renderRow, emptyState }) {
  return (
    <CardList
      data={flattenPages(query.data)}
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      header={
        <>
          {header}
          <StaleDataBanner query={query} />
        </>
      }
      renderRow={renderRow}
      empty={<QueryState query={query}>{() => <EmptyState {...emptyState} />}</QueryState>}
      ListFooterComponent={<NextPageState query={query} />}
    />
  );
}
