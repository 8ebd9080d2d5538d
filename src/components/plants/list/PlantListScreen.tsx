import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useFollowUps } from '../../../hooks/followUps/useFollowUps';
import { usePlantsQuery } from '../../../hooks/plants/usePlants';
import { usePlantSections } from '../../../hooks/plants/usePlantSections';
import { useSeedBatchesQuery } from '../../../hooks/seeds/useSeedBatches';
import { setSearchText, useSearchStore } from '../../../hooks/stores/useSearchStore';
import { endSelection, useIsSelecting } from '../../../hooks/stores/useSelectionStore';
import { useSitterSheetStatus } from '../../../hooks/trip/useSitterSheet';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import { useWishesQuery } from '../../../hooks/wishlist/useWishes';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { Screen } from '../../ui/layout/Screen';
import { ActiveFilterBar } from '../filter/ActiveFilterBar';
import { EmptyCollection } from './EmptyCollection';
import { PlantList } from './PlantList';
import { SelectionBar } from './SelectionBar';

function Collection(): ReactElement {
  const searchText = useSearchStore((state) => state.searchText);
  const { sections, ownershipResult } = usePlantSections(searchText);
  const isSelecting = useIsSelecting();
  const isFocused = useIsFocused();

  useBackButton(isFocused && (isSelecting || searchText !== null), () =>
    isSelecting ? endSelection() : setSearchText(null),
  );

  // Deleting the last plant unmounts this component, and must leave no search or selection active.
  useEffect(
    () => () => {
      endSelection();
      setSearchText(null);
    },
    [],
  );

  return (
    <>
      <PlantList sections={sections} ownershipResult={ownershipResult} searchText={searchText} />
      {ownershipResult === null && <ActiveFilterBar />}
      {isSelecting && <SelectionBar />}
    </>
  );
}

export function PlantListScreen(): ReactElement {
  const query = usePlantsQuery();
  // Their sections are above the plants, so a late result would move the rows under a finger.
  const sectionQueries = [
    useFollowUps(),
    useSitterSheetStatus(),
    useSeedBatchesQuery(),
    useWishesQuery(),
  ];
  // Mounting `Collection` retries a failed query, and that retry must not unmount it.
  const isFirstLoad = sectionQueries.some(({ isPending, isFetched }) => isPending && !isFetched);
  const plants = isFirstLoad ? undefined : query.data;
  return (
    <Screen>
      {!plants && <QueryFallback query={query} />}
      {plants && (plants.length === 0 ? <EmptyCollection /> : <Collection />)}
    </Screen>
  );
}
