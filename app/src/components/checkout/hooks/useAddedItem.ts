import { useState } from 'react';

/** Calls onAdded during the render in which a loaded list gains an item. onAdded may only set the caller's own state. */
export function useAddedItem<Item extends { id: string }>(
  items: Item[] | undefined,
  onAdded: (item: Item) => void
): void {
  const [previousItems, setPreviousItems] = useState(items);
  if (items !== previousItems) {
    setPreviousItems(items);
    const addedItem =
      previousItems &&
      items?.find(({ id }) => !previousItems.some((item) => item.id === id));
    if (addedItem) {
      onAdded(addedItem);
    }
  }
}
