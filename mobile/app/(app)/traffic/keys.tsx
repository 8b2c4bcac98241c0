export { FeedKeysScreen as default } from '@/src/features/traffic/feed-keys-screen';
