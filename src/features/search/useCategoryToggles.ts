import { useRouter } from 'expo-router';

import { isCategoryLocked } from '@core/limits/checks';
import type { Category } from '@core/models';
import { useAccountStore, useSearchStore } from '@state/stores';

/** Returns a function that gives the props of a category's chip or tile. */
export function useCategoryToggles() {
  const router = useRouter();
  const isPro = useAccountStore((state) => state.appState.isPro);
  const selectedCategories = useSearchStore((state) => state.categories);
  const toggleCategory = useSearchStore((state) => state.toggleCategory);

  return function getToggleProps(category: Category) {
    const locked = isCategoryLocked(category, isPro);
    return {
      category,
      locked,
      selected: selectedCategories.includes(category),
      onPress: () => (locked ? router.navigate('/paywall') : toggleCategory(category)),
    };
  };
}
