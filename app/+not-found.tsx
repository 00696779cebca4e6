export { MissingRouteScreen as default } from '@/components/navigation/MissingRouteScreen';
