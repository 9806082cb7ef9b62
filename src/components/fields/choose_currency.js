import {CURRENCIES} from '../../rules/currencies';
import {unique} from '../../utils/lists';
import {choose} from '../sheets/questions';

const COMMON = ['EUR', 'GBP', 'USD', 'JPY'];

export function chooseCurrency(current) {
  const names = new Map(CURRENCIES.map(({code, name}) => [code, name]));
  return choose(
    {
      title: 'Currency',
      chosen: current,
      options: unique([current, ...COMMON, ...names.keys()]).map(code => ({
        value: code,
        title: code,
        detail: names.get(code),
      })),
    },
    {nested: true},
  );
}
