import { useState } from 'react';

import type { CategoryGaps, Gap } from '@core/gaps/findGaps';
import type { Category } from '@core/models';
import { useGaps } from '@features/gaps/useGaps';

export interface GapSelection {
  /** One for each selected category. */
  rows: readonly CategoryGaps[];
  selectedGap: Gap | null;
  selectGap(gap: Gap | null): void;
}

/** Tracks whose longest gap is highlighted. `onSelect` follows each choice of the user. */
export function useGapSelection(onSelect: (gap: Gap | null) => void): GapSelection {
  const rows = useGaps();
  const [category, setCategory] = useState<Category | null>(null);
  const selectedGap = rows.find((row) => row.category === category)?.longestGap ?? null;

  // A new search or a deselected chip ends the selection for good.
  if (category !== null && selectedGap === null) setCategory(null);

  function selectGap(gap: Gap | null) {
    setCategory(gap?.category ?? null);
    onSelect(gap);
  }

  return { rows, selectedGap, selectGap };
}
