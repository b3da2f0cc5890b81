export { StopsScreen as default } from '@features/stops/StopsScreen';
