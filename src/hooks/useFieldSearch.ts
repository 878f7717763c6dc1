import { useState } from 'react';
import { searchFields } from '../repositories/fieldRepository';
import { useLocalQuery } from './useLocalQuery';

const PAGE_SIZE = 40;

/** `query.data` holds the pages loaded so far; pass `loadNextPage` to a list's `onEndReached`. */
export function useFieldSearch() {
  const [search, setSearch] = useState({ searchText: '', limit: PAGE_SIZE });
  const query = useLocalQuery({
    queryKey: ['fieldSearch', search],
    topics: ['field'],
    read: ({ database }) => searchFields(database, search),
    keepsPreviousData: true,
  });
  return {
    query,
    searchText: search.searchText,
    setSearchText: (searchText: string) =>
      setSearch({ searchText, limit: PAGE_SIZE }),
    loadNextPage(): void {
      // Doubling keeps the total of rows read linear in the rows listed.
      if (query.data?.length === search.limit) {
        setSearch({ ...search, limit: 2 * search.limit });
      }
    },
  };
}
