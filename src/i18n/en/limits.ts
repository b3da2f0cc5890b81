export const limitsStrings = {
  seePlans: 'See Pro plans',
  notNow: 'Not now',
  homeRegion: 'Home region: {{country}}',
  noHomeRegion: 'Your first route sets your home region',
  quota: {
    summary: '{{remaining}} of {{total}} new routes left',
    summaryWithReset: '{{remaining}} of {{total}} new routes left, resets {{date}}',
    title: 'No new routes left',
    message:
      'Free includes {{total}} new routes every {{days}} days. Pro has no limit. Nothing was saved.',
    nextRoute: 'Next free route',
    daysUntilReset_zero: 'later today',
    daysUntilReset_one: 'tomorrow',
    daysUntilReset_other: 'in {{count}} days',
    used: 'Used {{date}}',
  },
  length: {
    title: 'This route is too long',
    message: {
      free: 'Free routes can be up to {{limit}}. Pro allows up to {{proLimit}}. Nothing was saved.',
      pro: 'Routes can be up to {{proLimit}}. Split this one into shorter stages. Nothing was saved.',
    },
    thisRoute: 'This route',
    excess: '{{excess}} over',
    limit: { free: 'Free limit {{limit}}', pro: 'Pro limit {{limit}}' },
  },
  region: {
    title: 'Outside your free region',
    message: 'Free routes start and end in {{country}}. Pro works everywhere. Nothing was saved.',
    start: 'Starts in',
    end: 'Ends in',
    noCountry: 'No country',
    home: 'Home region',
    needsPro: 'Needs Pro',
  },
} as const;
