export const placesStrings = {} as const;
