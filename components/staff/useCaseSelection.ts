import { useState } from 'react';

export interface QueueItem {
  id: string;
  caseNumber: number;
  createdAt: string;
  isOpenedByColleague: boolean;
  isUrgent?: boolean;
}

interface CaseSelection<Item> {
  openItems: Item[];
  selectedId?: string;
  selectCase: (id: string) => void;
  moveSelection: (offset: number) => void;
  closeCase: (id: string) => void;
}

/** Keeps one case of a queue open. After a decision it moves to the next one that no colleague has open. */
export function useCaseSelection<Item extends QueueItem>(items: Item[]): CaseSelection<Item> {
  const [selectedId, selectCase] = useState<string>();
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const openItems = items.filter(({ id }) => !closedIds.includes(id));
  const selectedIndex = openItems.findIndex(({ id }) => id === selectedId);
  const findAvailable = (candidates: Item[]): Item | undefined =>
    candidates.find((item) => !item.isOpenedByColleague);

  // The open case stays when it leaves the queue: swapping it would let a key press decide an unseen case.
  const firstItem = findAvailable(openItems) ?? openItems[0];
  if (!selectedId && firstItem) selectCase(firstItem.id);

  return {
    openItems,
    selectedId,
    selectCase,
    moveSelection: (offset) => selectCase(openItems.at((selectedIndex + offset) % openItems.length)?.id),
    closeCase(id) {
      setClosedIds((current) => [...current, id]);
      selectCase(findAvailable(openItems.slice(selectedIndex + 1))?.id);
    },
  };
}
