export { RootTabsLayout as default } from '@features/shell/RootTabsLayout';
