/** The action that moves to a newer build, when one is ready. A phone app is updated by its store. */
export const useAppUpdate = (): (() => void) | undefined => undefined;
