export const stopsStrings = {} as const;
