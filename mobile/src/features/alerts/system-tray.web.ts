import type { SystemTray } from './tray-types';

export const systemTray = (): SystemTray | null => null;
