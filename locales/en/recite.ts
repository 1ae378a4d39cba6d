export const recite = {} as const;
