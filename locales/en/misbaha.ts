export const misbaha = {} as const;
