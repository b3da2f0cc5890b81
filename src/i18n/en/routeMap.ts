export const routeMapStrings = {
  tabs: { map: 'Map', places: 'Places' },
  edit: 'Edit route',
  export: 'Export',
  missing: {
    title: 'This route is gone',
    message: 'It was deleted from this phone.',
  },
  failed: {
    title: "Couldn't open this route",
    message: 'Nothing has been deleted. Try again in a moment.',
  },
  attribution: '© OpenStreetMap',
  reloadBasemap: 'Reload map',
  fitRoute: 'Show whole route',
  myLocation: 'My location',
  location: {
    denied: "To see where you are, allow location for Wayside in your phone's settings.",
    unavailable: "Couldn't find your location. Check that location is switched on.",
  },
  markerLimit: 'Showing the nearest {{shown, number}} of {{total, number}}',
  panel: { expand: 'Expand panel', collapse: 'Collapse panel' },
} as const;
