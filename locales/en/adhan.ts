export const adhan = {} as const;
