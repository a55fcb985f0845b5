export const admin = {
  needsConnection: 'Changes here need a connection.',
  conflictMessage:
    'This was edited after you opened it. Keep mine saves your changes over the newer version.',
  company: {
    title: 'Company settings',
    name: 'Company name',
    slugHint: 'If sign-in asks for the company, people enter “{{slug}}”.',
    timeZone: 'Time zone',
    timeZoneHint: 'Decides when days, months and quarters begin, for everyone.',
    timeZoneChange: 'Deals closed near the start or end of a period may move to the next or previous one.',
    currencyHint: 'The default for new opportunities, products and targets.',
    currencyChange:
      'Nothing is converted. Existing amounts stay in {{from}}, and company totals will count only {{to}}.',
    phoneRegion: 'Phone region',
    phoneRegionHint: 'Used to compare phone numbers typed without a country code.',
    saved: 'Company settings saved',
  },
};
