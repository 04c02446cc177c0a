/** Screens draw their own header. */
export const STACK_OPTIONS = { headerShown: false } as const;
