import { createStore } from 'idb-keyval';
import { indexedStore } from './indexed-store.web';

// A database of its own, so that saving a large list never holds up a queued write.
export const cacheStore = indexedStore(createStore('branchline-reads', 'reads'));
