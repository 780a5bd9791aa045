export const textbook = {} as const;
