export { RouteLayout as default } from '@features/route/RouteLayout';
