import { buildPhoneRegionOptions, buildTimeZoneOptions } from '../regionalOptions';

test('a time zone is described by its offset and its country', () => {
  expect(buildTimeZoneOptions({ IN: 'India' }, 'UTC')).toContainEqual({
    value: 'Asia/Kolkata',
    label: 'Asia/Kolkata',
    description: 'UTC+05:30 · India',
  });
});

test('an obsolete time zone alias is not offered', () => {
  expect(buildTimeZoneOptions({}, 'UTC').map(({ value }) => value)).not.toContain('Asia/Calcutta');
});

test('the current region comes first, and the rest by name without accents', () => {
  const options = buildPhoneRegionOptions({ US: 'United States', AX: 'Åland', BE: 'Belgium' }, 'US');

  expect(options.map(({ label }) => label)).toEqual(['United States (+1)', 'Åland (+358)', 'Belgium (+32)']);
});
