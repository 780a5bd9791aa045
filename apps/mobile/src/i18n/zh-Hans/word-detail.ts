export const wordDetail = {} as const;
