import type { Page } from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/** Calls onAdded during the render in which a fetched list gains an item. onAdded may only set the caller's own state. */
export function useAddedItem<Item extends { id: string }>(
  { data, isSuccess, isFetchedAfterMount }: UseQueryResult<Page<Item>>,
  onAdded: (item: Item) => void
): void {
  // A cached list is no baseline: it may lack an item that was added earlier, or on another device.
  const items = isFetchedAfterMount && isSuccess ? data.items : undefined;
  const [previousItems, setPreviousItems] = useState(items);
  if (items && items !== previousItems) {
    setPreviousItems(items);
    const addedItem =
      previousItems &&
      items.find(({ id }) => !previousItems.some((item) => item.id === id));
    if (addedItem) {
      onAdded(addedItem);
    }
  }
}
