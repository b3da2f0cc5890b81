export const routesStrings = {} as const;
