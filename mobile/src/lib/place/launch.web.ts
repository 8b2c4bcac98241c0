export const LAUNCH_HREF = (location.pathname.replace(/^\/app/, '') || '/') + location.search;

// Within one tab, asking for the front page means Home.
export const IS_PLAIN_LAUNCH = LAUNCH_HREF === '/' && !sessionStorage.getItem('launched');
sessionStorage.setItem('launched', 'yes');

// In a browser every link loads the app anew.
export const onLinkOpened = (): (() => void) => () => undefined;

export const restartApp = async (): Promise<void> => location.assign('/app/');
