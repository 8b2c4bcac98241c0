import { indexedStore } from './indexed-store.web';

// IndexedDB, since localStorage holds only about 5 MB.
export const deviceStore = indexedStore();
