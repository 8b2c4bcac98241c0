// A closed browser tab runs nothing.
export const scheduleBackgroundCheck = async (): Promise<void> => undefined;
