export const routesStrings = {
  loading: 'Loading your routes',
  edited: 'Edited {{date}}',
  empty: {
    title: 'No routes yet',
    message: 'Bring a route and find water, food and beds along the way.',
    formats: 'Opens GPX, FIT and KML files',
  },
  newRoute: {
    title: 'New route',
    file: { label: 'Import file', description: 'GPX, FIT or KML, up to 20 MB' },
    link: { label: 'Paste link', description: 'A link to a GPX or KML file' },
    draw: { label: 'Draw route', description: 'Tap the map and follow the paths' },
  },
  menu: { open: 'Options for {{name}}', rename: 'Rename', duplicate: 'Duplicate' },
  rename: { title: 'Rename route', name: 'Name' },
  duplicate: {
    suffix: ' (copy)',
    done: 'Route duplicated',
    failed: "Couldn't duplicate the route. Try again.",
  },
  delete: {
    title: 'Delete “{{name}}”?',
    message_zero: 'The route will be removed.',
    message_one: 'The route and its stop will be removed.',
    message_other: 'The route and its {{count, number}} stops will be removed.',
    noRefund: 'Deleting does not give you a free route back.',
    failed: "Couldn't delete the route. Try again.",
  },
} as const;
