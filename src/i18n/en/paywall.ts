export const paywallStrings = {
  productName: 'Wayside Pro',
  title: 'Go further, stay the night',
  benefits: {
    categories: 'Beds and sights',
    categoriesDetail: 'Campsites, mountain huts, hotels, viewpoints, castles and museums',
    unlimited: 'Unlimited routes, in any region',
    length: 'Routes up to {{limit}}',
  },
  plan: 'Plan',
  plans: {
    yearly: { name: 'Yearly', interval: 'a year' },
    monthly: { name: 'Monthly', interval: 'a month' },
  },
  monthlyEquivalent: '{{price}} a month',
  saving: 'Save {{percent}}%',
  loadingPrices: 'Loading prices',
  pricesFailed: { title: "Couldn't load prices", detail: 'Check your connection.' },
  subscribe: 'Subscribe',
  renewalTerms: {
    yearly:
      'Renews automatically at {{price}} a year unless cancelled in your store account at least 24 hours before renewal.',
    monthly:
      'Renews automatically at {{price}} a month unless cancelled in your store account at least 24 hours before renewal.',
    anyPlan:
      'Renews automatically at the price shown unless cancelled in your store account at least 24 hours before renewal.',
  },
  optional: 'Wayside also works without Pro.',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  notices: {
    pending: 'Waiting for approval. Pro unlocks as soon as the store confirms.',
    purchaseFailed: "The purchase didn't finish. Try again.",
    restored: 'Wayside Pro restored',
    nothingToRestore: 'No subscription on this store account',
    restoreFailed: "Couldn't reach the store. Try again.",
  },
  renewal: {
    yearly: 'Yearly plan, renews {{date}}',
    monthly: 'Monthly plan, renews {{date}}',
    anyPlan: 'Renews {{date}} unless cancelled',
    unknown: 'Your subscription is active',
  },
  welcome: {
    title: 'You have Wayside Pro',
    unlocked: 'Now unlocked',
    limits: 'Plus unlimited routes up to {{limit}}, in any region.',
  },
} as const;
