export { RootStopsScreen as default } from '@features/stops/RootStopsScreen';
