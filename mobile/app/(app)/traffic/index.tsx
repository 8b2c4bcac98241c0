export { TrafficScreen as default } from '@/src/features/traffic/traffic-screen';
