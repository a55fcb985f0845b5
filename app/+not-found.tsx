export { UnknownRouteScreen as default } from '@/components/navigation/UnknownRouteScreen';
