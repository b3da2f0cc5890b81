export { ContourTexture } from '../graphics/ContourTexture';
export { DistanceAxis } from '../graphics/DistanceAxis';
export { ElevationProfile } from '../graphics/ElevationProfile';
export {
  PlacesIllustration,
  RoutesIllustration,
  StopsIllustration,
} from '../graphics/illustrations';
export { RouteThumbnail, THUMBNAIL_SIZE } from '../graphics/RouteThumbnail';
export { CHART_GUTTER_WIDTH, createDistanceScale } from '../graphics/scales';
export { Badge } from './Badge';
export { type Action, Banner, type BannerProps } from './Banner';
export { BottomSheet } from './BottomSheet';
export { Button, ButtonRow } from './Button';
export { Card, InsetCard } from './Card';
export { CategoryChip, CategoryTile } from './CategoryChip';
export { Chip } from './Chip';
export { Circle } from './Circle';
export { ConfirmDialog, DiscardDialog } from './ConfirmDialog';
export { CorridorSlider } from './CorridorSlider';
export { Dialog } from './Dialog';
export { Divider } from './Divider';
export { EmptyState } from './EmptyState';
export { ErrorSheet } from './ErrorSheet';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconLabel } from './IconLabel';
export { IconTile } from './IconTile';
export { ListRow } from './ListRow';
export { CategoryIcon, FinishMarker, StartMarker, StopNumber } from './markers';
export { OptionCard, RadioIndicator } from './OptionCard';
export { IsOverlayOpenContext, Overlay, OverlayProvider } from './Overlay';
export { ProgressBar } from './ProgressBar';
export { ScreenHeader } from './ScreenHeader';
export { SegmentedControl } from './SegmentedControl';
export { SheetHeader } from './SheetHeader';
export { SheetBackground, SheetHandle, SheetSurface, useBottomPadding } from './SheetSurface';
export { Skeleton } from './Skeleton';
export { Spinner } from './Spinner';
export { type Stat, StatRow } from './StatRow';
export { Stepper } from './Stepper';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { TextField } from './TextField';
export { Tile } from './Tile';
export { type TabNavigatorProps, TopTabBar } from './TopTabBar';
export { Touchable } from './Touchable';
