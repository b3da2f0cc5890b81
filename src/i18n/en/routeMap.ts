export const routeMapStrings = {} as const;
