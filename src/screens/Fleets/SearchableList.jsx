import { useState } from 'react';

import { CardList, EmptyState, QueryState, StaleDataBanner } from '../../components';
import { searchRecipients } from '../../features/Fleets/recipientSearch';
import { NoMatches, RecipientSearch } from './RecipientSearch';

/** The people in `query`, with search and every state. `emptyState` is an EmptyState's props. */
export function SearchableList({ query, header, renderToolbar, renderRow, emptyState }) {
  const [search, setSearch] = useState('');
  const recipients = query.data ?? [];
  const matches = searchRecipients(recipients, search);

  return (
    <CardList
      data={matches}
      renderRow={renderRow}
      onRefresh={query.refetch}
      header={
        <>
          {header}
          <StaleDataBanner query={query} />
          <RecipientSearch recipientCount={recipients.length} value={search} onChange={setSearch} />
          {matches.length > 0 && renderToolbar?.(matches)}
        </>
      }
      empty={
        <QueryState query={query}>
          {() => (search ? <NoMatches /> : <EmptyState {...emptyState} />)}
        </QueryState>
      }
    />
  );
}
