export const placeStrings = {} as const;
