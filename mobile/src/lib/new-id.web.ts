// Browsers offer `crypto.randomUUID` only over HTTPS, and a server on a shop's own network may not have it.
export { v4 as newId } from 'uuid';
