export interface TabChannel {
  /** Names a stored key that this tab has changed. */
  tell: (key: string) => void;
  close: () => void;
}

/** A phone runs one copy of the app, so there is nobody to hear from or to tell. */
export const joinTabs = (_channel: string, _onChanged: (key: string) => void): TabChannel => ({
  tell: () => undefined,
  close: () => undefined,
});
