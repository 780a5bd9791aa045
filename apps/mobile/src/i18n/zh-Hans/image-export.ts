export const imageExport = {} as const;
