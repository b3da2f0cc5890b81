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
    any: { name: 'Any app', effect: 'Stops keep their full names, notes and positions.' },
    garmin: {
      name: 'Garmin',
      effect: 'Stops become course points on the line, with short names such as "{{example}}".',
    },
    wahoo: {
      name: 'Wahoo',
      effect: 'Stops go on the line for the cue sheet, with short names such as "{{example}}".',
    },
    coros: {
      name: 'Coros',
      effect: 'Stops go on the line, with short names such as "{{example}}".',
    },
    karoo: { name: 'Karoo', effect: 'Stops use only the waypoint types that a Karoo keeps.' },
    osmand: { name: 'OsmAnd', effect: "Each stop gets OsmAnd's icon for its category." },
  },
  shortNameExamples: { km: 'Water 300m L', mi: 'Water 900ft L' },
  fitEffect: 'Stops become course points, with names of up to 15 letters and no notes.',
  offRoute: {
    kept_one: '{{count}} stop is over {{distance}} off the line. Some devices drop such stops.',
    kept_other:
      '{{count, number}} stops are over {{distance}} off the line. Some devices drop such stops.',
    moved_one:
      '{{count}} stop is over {{distance}} off the line. The file marks where to turn off.',
    moved_other:
      '{{count, number}} stops are over {{distance}} off the line. The file marks where to turn off.',
  },
  manyStops: {
    message: '{{count, number}} stops may be too many',
    detail: 'Bike computers hold about {{limit}}, and older watches fewer.',
  },
  receiverDecides: 'The receiving app decides how stops are shown.',
  share: 'Share {{format}} file',
  sharingUnavailable: {
    message: "Sharing isn't available on this device",
    detail: "{{fileName}} stays in the app's folder.",
  },
  failed: {
    message: "Couldn't export the route",
    detail: 'Check that your phone has free storage, then try again.',
  },
} as const;
