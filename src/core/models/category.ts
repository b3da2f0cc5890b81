export const FREE_CATEGORIES = ['water', 'grocery', 'food', 'toilet', 'fuel', 'bikeShop'] as const;
export const PRO_CATEGORIES = [
  'campsite',
  'hut',
  'hotel',
  'viewpoint',
  'castle',
  'museum',
] as const;
export const CATEGORIES = [...FREE_CATEGORIES, ...PRO_CATEGORIES] as const;

export type Category = (typeof CATEGORIES)[number];

/** A waypoint from an imported file has the category `other`. */
export type StopCategory = Category | 'other';
