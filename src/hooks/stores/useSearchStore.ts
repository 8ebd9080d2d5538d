import { create } from 'zustand';

interface SearchState {
  /** `null` while the search field is closed. */
  searchText: string | null;
}

export const useSearchStore = create<SearchState>(() => ({ searchText: null }));

export function setSearchText(searchText: string | null): void {
  useSearchStore.setState({ searchText });
}
