export const limitsStrings = {} as const;
