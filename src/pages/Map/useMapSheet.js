import { useState } from 'react';

/**
 * Holds the one sheet of the map. Its `content` is `{ kind: 'filter' }` or `{ kind: 'item' |
 * 'cluster', cluster, items }`. A closed sheet stays mounted until it has slid out of view.
 */
export const useMapSheet = () => {
  const [sheet, setSheet] = useState({ key: 0, isOpen: false, content: null });

  return {
    ...sheet,
    // An open sheet of the same kind changes its content in place; any other slides in anew.
    openSheet: (content) =>
      setSheet((previous) => {
        const isReused = previous.isOpen && previous.content.kind === content.kind;
        return { key: isReused ? previous.key : previous.key + 1, isOpen: true, content };
      }),
    closeSheet: () =>
      setSheet((previous) => (previous.isOpen ? { ...previous, isOpen: false } : previous)),
    removeSheet: () =>
      setSheet((previous) =>
        previous.key === sheet.key ? { ...previous, isOpen: false, content: null } : previous,
      ),
  };
};
