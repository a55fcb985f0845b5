import { formatAmount, formatCompactMoney, formatMoney, parseAmount, sumAmounts } from '../money';
import { findAmountError } from '../validation';

test.each([
  ['1,200.50', 'en-US', '1200.5'],
  ['1.200,50', 'es-ES', '1200.5'],
  ['1 200,50', 'fr-FR', '1200.5'],
  ['1,00,000', 'en-IN', '100000'],
  ['1.200', 'es-ES', '1200'],
  ['12.5', 'es-ES', '12.5'],
  ['.5', 'en-US', '0.5'],
  ['1.200,50', 'en-US', null],
  ['0,500', 'en-US', null],
  ['-5', 'en-US', null],
  ['1e9', 'en-US', null],
  ['.', 'en-US', null],
])('parseAmount reads %s in %s as %s', (text, locale, expectedAmount) => {
  expect(parseAmount(text, locale)).toBe(expectedAmount);
});

test.each(['en-US', 'es-ES', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'])(
  'a formatted amount reads back in %s',
  (locale) => {
    expect(parseAmount(formatAmount('1234567.5', 'USD', locale), locale)).toBe('1234567.5');
  },
);

test.each([
  ['40000.00', 'USD', '$40,000'],
  ['214.6', 'USD', '$214.60'],
  ['-10000', 'USD', '−$10,000'],
  ['1.234', 'KWD', 'KWD\u00a01.234'],
])('formatMoney shows %s %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency, 'en-US')).toBe(expectedText);
});

test.each([
  ['950', '$950'],
  ['82500', '$83K'],
  ['999999', '$1M'],
  ['1250000', '$1.3M'],
])('formatCompactMoney shows %s as %s', (amount, expectedText) => {
  expect(formatCompactMoney(amount, 'USD', 'en-US')).toBe(expectedText);
});

test('an amount with more decimals than its currency is refused', () => {
  expect(findAmountError('10.5', 'JPY', 'en-US')).toBe('too_many_decimals');
});

test.each([
  ['COP', 'too_many_decimals'],
  ['PKR', null],
])('the decimals of %s follow the server, whatever the platform reports', (currency, expectedError) => {
  expect(findAmountError('10.5', currency, 'en-US')).toBe(expectedError);
});

test('an amount has Latin digits where the platform ignores the numbering system', () => {
  const { NumberFormat } = Intl;
  const constructor = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale, options) => new NumberFormat(locale, { ...options, numberingSystem: undefined }),
    );

  const text = formatAmount('1200.5', 'USD', 'fa-IR');
  constructor.mockRestore();

  expect(text).toBe('1,200.50');
});

test('sumAmounts is exact and leaves out other currencies', () => {
  const items = [
    { amount: '0.1', currency: 'USD' },
    { amount: '0.2', currency: 'USD' },
    { amount: '5', currency: 'EUR' },
  ];

  expect(sumAmounts(items, 'USD')).toEqual({ amount: '0.3', excludedCount: 1, excludedCurrencies: ['EUR'] });
});
