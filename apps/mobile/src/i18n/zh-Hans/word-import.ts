export const wordImport = {} as const;
