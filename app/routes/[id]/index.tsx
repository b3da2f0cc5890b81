export { RouteMapScreen as default } from '@features/routeMap/RouteMapScreen';
