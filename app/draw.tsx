export { DrawRouteScreen as default } from '@features/editor/DrawRouteScreen';
