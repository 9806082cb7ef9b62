import countryToCurrency from 'country-to-currency';
import currencyCodes from 'currency-codes';

// Stored amounts depend on these, so they are fixed here and never taken from
// the phone or a package, whose tables change. All others have two decimals.
const NO_DECIMALS =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

// Metals, funds and test codes: nobody shops in these.
const NOT_MONEY =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES = currencyCodes.data
  .filter(({code}) => !NOT_MONEY.test(code))
  .map(({code, currency}) => ({code, name: currency}));

export function decimalsOf(currency) {
  if (NO_DECIMALS.includes(currency)) {
    return 0;
  }
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export const localCurrency = locale =>
  countryToCurrency[locale.match(/-([A-Z]{2})\b/)?.[1]] ?? 'EUR';
