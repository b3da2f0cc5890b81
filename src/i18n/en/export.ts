const MOVED_STOPS_EFFECT = 'Stops move onto the line, as "{{example}}".';

export const exportStrings = {
  title: 'Export',
  summary_zero: '{{distance}} · No stops',
  summary_one: '{{distance}} · {{count}} stop as a waypoint',
  summary_other: '{{distance}} · {{count, number}} stops as waypoints',
  format: 'File format',
  formats: {
    gpx: { title: 'GPX', subtitle: 'Track plus waypoints, for most apps' },
    kml: { title: 'KML', subtitle: 'For map and globe viewers' },
    fit: { title: 'FIT course', subtitle: 'For bike computers and watches' },
  },
  receiver: 'Receiving app or device',
  receivers: {
    any: 'Any app',
    garmin: 'Garmin',
    wahoo: 'Wahoo',
    coros: 'Coros',
    karoo: 'Karoo',
    osmand: 'OsmAnd',
  },
  effects: {
    any: 'Stops keep their full names and positions.',
    garmin: MOVED_STOPS_EFFECT,
    wahoo: MOVED_STOPS_EFFECT,
    coros: MOVED_STOPS_EFFECT,
    karoo: 'Stops use only the types that a Karoo keeps.',
    osmand: "Each stop gets OsmAnd's icon for its category.",
    fit: 'Stops become course points, with names of up to 15 letters and no notes.',
  },
  shortNameExamples: { km: 'Water 300m L', mi: 'Water 900ft L' },
  offRoute: {
    count_one: '{{count}} stop is over {{distance}} off the line. {{advice}}',
    count_other: '{{count, number}} stops are over {{distance}} off the line. {{advice}}',
    chooseDevice: 'Choose your device, or it may drop such stops.',
    moved: 'The file marks where to turn off.',
    kept: 'The file keeps true positions.',
  },
  manyStops: {
    message: '{{count, number}} stops may be too many',
    detail: 'Bike computers hold about {{limit}}, and older watches fewer.',
  },
  receiverDecides: 'The receiving app decides how stops are shown.',
  share: 'Share {{format}} file',
  sharingUnavailable: {
    message: "Sharing isn't available",
    detail: "{{fileName}} stays in the app's folder.",
  },
  failed: {
    message: "Couldn't export the route",
    detail: 'Check that your phone has free storage, then try again.',
  },
} as const;
