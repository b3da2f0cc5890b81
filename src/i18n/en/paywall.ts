export const paywallStrings = {} as const;
