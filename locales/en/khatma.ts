export const khatma = {} as const;
