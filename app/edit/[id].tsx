export { EditRouteScreen as default } from '@features/editor/EditRouteScreen';
