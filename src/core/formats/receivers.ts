// What each receiving app or device needs. docs/file-formats.md gives the sources.
import type { GpxReceiver, StopCategory } from '@core/models';

export interface CategoryCodes {
  /** The start of a short name. Null where the category says nothing about the stop. */
  label: string | null;
  /** A Garmin waypoint symbol. */
  symbol: string;
  /** The name of a FIT course point type, which Garmin Connect reads from `type`. */
  fitName: string;
  fitType: number;
  /** A Karoo drops a waypoint unless its `type` and `sym` are one of a few exact words. */
  karooType: string;
  osmandIcon: string;
}

// prettier-ignore
export const CATEGORY_CODES: Record<StopCategory, CategoryCodes> = {
  water:     { label: 'Water',  symbol: 'Drinking Water',    fitName: 'WATER',    fitType: 3,  karooType: 'Water',   osmandIcon: 'amenity_drinking_water' },
  grocery:   { label: 'Shop',   symbol: 'Convenience Store', fitName: 'STORE',    fitType: 48, karooType: 'Food',    osmandIcon: 'shop_supermarket' },
  food:      { label: 'Food',   symbol: 'Restaurant',        fitName: 'FOOD',     fitType: 4,  karooType: 'Food',    osmandIcon: 'amenity_restaurant' },
  toilet:    { label: 'Toilet', symbol: 'Restroom',          fitName: 'TOILET',   fitType: 39, karooType: 'Generic', osmandIcon: 'amenity_toilets' },
  fuel:      { label: 'Fuel',   symbol: 'Gas Station',       fitName: 'SERVICE',  fitType: 31, karooType: 'Generic', osmandIcon: 'amenity_fuel' },
  bikeShop:  { label: 'Bike',   symbol: 'Bike Trail',        fitName: 'GEAR',     fitType: 41, karooType: 'Generic', osmandIcon: 'shop_bicycle' },
  campsite:  { label: 'Camp',   symbol: 'Campground',        fitName: 'CAMPSITE', fitType: 27, karooType: 'Camping', osmandIcon: 'tourism_camp_site' },
  hut:       { label: 'Hut',    symbol: 'Lodge',             fitName: 'SHELTER',  fitType: 36, karooType: 'Lodging', osmandIcon: 'tourism_alpine_hut' },
  hotel:     { label: 'Hotel',  symbol: 'Lodging',           fitName: 'SHELTER',  fitType: 36, karooType: 'Lodging', osmandIcon: 'tourism_hotel' },
  viewpoint: { label: 'View',   symbol: 'Scenic Area',       fitName: 'OVERLOOK', fitType: 38, karooType: 'Generic', osmandIcon: 'tourism_viewpoint' },
  castle:    { label: 'Castle', symbol: 'Building',          fitName: 'INFO',     fitType: 53, karooType: 'Generic', osmandIcon: 'historic_castle' },
  museum:    { label: 'Museum', symbol: 'Museum',            fitName: 'INFO',     fitType: 53, karooType: 'Generic', osmandIcon: 'tourism_museum' },
  other:     { label: null,     symbol: 'Waypoint',          fitName: 'GENERIC',  fitType: 0,  karooType: 'Generic', osmandIcon: 'special_star' },
};

export interface GpxPreset {
  /** The column of CATEGORY_CODES that fills `sym`. */
  sym: 'symbol' | 'karooType';
  /** The column that fills `type`, or the category itself. */
  type: 'category' | 'fitName' | 'karooType';
  /** Whether each stop moves onto the line and takes a short name. */
  movesStopsOntoRoute: boolean;
  addsOsmandIcon: boolean;
}

// prettier-ignore
export const GPX_PRESETS: Record<GpxReceiver, GpxPreset> = {
  any:    { sym: 'symbol',    type: 'category',  movesStopsOntoRoute: false, addsOsmandIcon: false },
  garmin: { sym: 'symbol',    type: 'fitName',   movesStopsOntoRoute: true,  addsOsmandIcon: false },
  wahoo:  { sym: 'symbol',    type: 'fitName',   movesStopsOntoRoute: true,  addsOsmandIcon: false },
  coros:  { sym: 'symbol',    type: 'fitName',   movesStopsOntoRoute: true,  addsOsmandIcon: false },
  karoo:  { sym: 'karooType', type: 'karooType', movesStopsOntoRoute: false, addsOsmandIcon: false },
  osmand: { sym: 'symbol',    type: 'category',  movesStopsOntoRoute: false, addsOsmandIcon: true },
};
