// Works out what each column is. A column's `role` is a field type, or one of NOTE_ROLES.
import {groupBy, sum} from '../../utils/lists';
import {addressesIn} from '../addresses';
import {CURRENCIES, localCurrency} from '../currencies';
import {FIELD_TYPES} from '../field_types';
import {splitMoney} from '../money';
import {nameProblem} from '../names';
import {decimalMark} from '../numbers';
import {isMonthFirst} from '../suggestions/dates';
import {cut, nameKey, tidy} from '../text';
import {
  dayOrderOf,
  decimalMarkOf,
  isKeptAsText,
  plainCell,
  readCell,
  timeOfDayIn,
} from './cells';

export const NOTE_ROLES = {
  title: {label: 'Title', icon: 'heading'},
  writing: {label: 'Writing', icon: 'write'},
  tags: {label: 'Tags', icon: 'hash'},
  created: {label: 'Created', icon: 'clock'},
  updated: {label: 'Updated', icon: 'clock'},
  retained: {label: 'Retained', icon: 'archive'},
  none: {label: 'Leave out', icon: 'close'},
};

const MOST_DISTINCT = 20000;
const TRIED_FOR_TYPE = 300;
const LONG_TEXT = 200;
const MOST_OPTIONS = 12;

const NAMED = {
  tags: /^(tags?|labels|keywords)$/i,
  created: /^((date )?created|creation)([ _]?(at|on|date|time))?$/i,
  updated:
    /^(date |last )?(updated|modified|edited)([ _]?(at|on|date|time))?$/i,
  retained: /^retained fields$/i,
  writing: /\b(review|notes?|comments?|body|content|description|text)$/i,
  code: /(\b|_)(id|isbn\d*|ean|upc|sku|phone|mobile|tel|zip|postcode|code|account|iban)\b/i,
  rating: /rating|stars|score|bewertung/i,
  money: /amount|price|cost|total|fee|balance|debit|credit|betrag/i,
  person: /author|artist|director|name|with/i,
  category: /status|category|type|kind|shelf|priority/i,
};
const POSITION = ['latitude', 'longitude', 'altitude'];
const TITLES = [
  /^(title|titel|titre|t[ií]tulo)$/i,
  /^(name|subject|task|item|book|film|movie)$/i,
  /title$/i,
  /^product$/i,
  /^(description|payee|merchant|libellé)$/i,
];
const A_FIGURE =
  /^([-+( \p{Sc}]|[A-Z]{3}|kr)*\d{0,15}([.,'\s]\d{3})*([.,]\d+)?([-)\s\p{Sc}]|[A-Z]{3}|kr)*$/u;
const NO_VALUE = /^(-+|–|—|\?|n\/?a|none|null|\{\{.*)$/i;

const isCurrency = text =>
  CURRENCIES.some(({code}) => code === text.toUpperCase());

/** Gathers, cell by cell, what is needed to decide on a column. */
export function tally(columns, name, cell) {
  const text = plainCell(cell);
  const column = columns.get(name) ?? {
    name,
    counts: new Map(),
    filled: 0,
    is_long: false,
    is_text: false,
  };
  columns.set(name, column);
  if (text !== '') {
    const key = text.length > LONG_TEXT ? cut(text, 0, LONG_TEXT) : text;
    column.filled += 1;
    column.is_long ||= text.length > LONG_TEXT || text.includes('\n');
    column.is_text ||=
      isKeptAsText(cell) || /^(0\d+|\+\d{7,}|\d{12,})$/.test(text);
    if (column.counts.size < MOST_DISTINCT) {
      column.counts.set(key, (column.counts.get(key) ?? 0) + 1);
    }
  }
}

/** The commonest answer that the texts prove, and a text that is `in_doubt`. */
function vote(texts, answerOf) {
  const votes = groupBy(texts, answerOf);
  const [proven] = [...votes.keys()]
    .filter(it => it && it !== 'either')
    .sort((a, b) => votes.get(b).length - votes.get(a).length);
  return {proven, in_doubt: votes.get('either')?.[0]};
}

function currencyNamedIn(name, locale) {
  const [label] = name.match(/\p{Sc}|\b([A-Z]{3}|eur|usd|gbp)\b/u) ?? [];
  return label && label !== name && !/ALL|TOP/.test(label)
    ? readCell(
        {type: 'currency', currency: localCurrency(locale)},
        `1 ${label}`,
        locale,
      ).content?.currency
    : undefined;
}

function roleOf({name, counts, filled, is_long, is_text}, settings, locale) {
  const texts = [...counts.keys()].filter(text => !NO_VALUE.test(text));
  const tried = texts.filter(
    (text, at) => at % Math.ceil(texts.length / TRIED_FOR_TYPE) === 0,
  );
  const rows = some => sum(some.map(text => counts.get(text)));
  const mostly = passes => {
    const passing = tried.filter(passes);
    return passing.length > tried.length / 2 || rows(passing) > rows(tried) / 2;
  };
  const reads = type => text =>
    !readCell({...settings, name, type}, text, locale).problem;
  const named = roles => roles.find(role => NAMED[role].test(name));

  if (named(['tags', 'retained'])) {
    return named(['tags', 'retained']);
  }
  // Ruling out a worded date is slow, so a few texts are asked first.
  if (
    tried.slice(0, MOST_OPTIONS).some(reads('date')) &&
    mostly(reads('date'))
  ) {
    return named(['created', 'updated']) ?? 'date';
  }
  if (!is_text && !NAMED.code.test(name)) {
    const isStars =
      NAMED.rating.test(name) || mostly(text => /[★⭐]/.test(text));
    if (
      isStars &&
      mostly(reads('rating')) &&
      tried.filter(reads('number')).every(reads('rating'))
    ) {
      return 'rating';
    }
    if (mostly(text => reads('number')(text) || reads('currency')(text))) {
      return currencyNamedIn(name, locale) ||
        tried.some(text => splitMoney(text).label && reads('currency')(text))
        ? 'currency'
        : 'number';
    }
    if (tried.length > 0 && tried.every(reads('boolean'))) {
      return 'boolean';
    }
  }
  if (
    mostly(
      text => addressesIn(text)[0]?.end === text.length && reads('link')(text),
    )
  ) {
    return 'link';
  }
  if (is_long || NAMED.writing.test(name)) {
    return 'writing';
  }
  const repeats =
    texts.length > 0 &&
    filled >=
      Math.max(
        3,
        settings.options.length * (NAMED.category.test(name) ? 1.5 : 3),
      );
  return repeats &&
    !is_text &&
    !NAMED.person.test(name) &&
    settings.options.length <= MOST_OPTIONS &&
    texts.every(it => it.length <= 40)
    ? 'choice'
    : 'text';
}

function chooseTitle(columns) {
  const wordy = columns.filter(
    it =>
      ['text', 'choice', 'writing'].includes(it.role) &&
      /\p{L}{2}/u.test(it.samples),
  );
  const worth = it =>
    NAMED.code.test(it.name)
      ? 0
      : it.distinct * (it.role === 'writing' ? 0.7 : 1);
  const named = TITLES.flatMap(title =>
    columns.filter(it => title.test(it.name)),
  );
  const best = Math.max(...wordy.map(worth));
  return (
    named.find(
      (it, at) =>
        TITLES[0].test(it.name) ||
        !named.slice(at).some(other => other.distinct >= 2 * it.distinct),
    ) ?? wordy.find(it => worth(it) >= 0.9 * best)
  );
}

/** An amount takes its currency from a column of codes beside it, or from the only one. */
function pairCurrencies(columns) {
  const codes = columns.filter(it => it.holds_currencies);
  for (const code of codes) {
    const at = columns.indexOf(code);
    const isAmount = it =>
      !!FIELD_TYPES[it?.role]?.has_total && !it.has_own_currency;
    const beside = [columns[at - 1], columns[at + 1]].filter(isAmount);
    const named = (
      codes.length === 1 && !/. currency$/i.test(code.name)
        ? columns
        : beside.slice(0, 1)
    ).filter(it => isAmount(it) && NAMED.money.test(it.name));
    for (const amount of named.length > 0 ? named : beside.slice(0, 1)) {
      Object.assign(amount, {
        role: 'currency',
        currency: code.options[0].toUpperCase(),
        currency_from: code.name,
        has_own_currency: true,
      });
    }
  }
}

/** From `tally`, a plan for each column that has anything in it. */
export function inferColumns(
  tallies,
  {title_column, needs_title, is_own_export, likely_mark},
  locale,
) {
  const used = [...tallies.values()].filter(it => it.filled > 0);
  const votes = used.map(({counts}) => ({
    order: vote([...counts.keys()], dayOrderOf),
    mark: vote(
      [...counts.keys()].filter(it => A_FIGURE.test(it)),
      decimalMarkOf,
    ),
  }));
  const elsewhere = key => votes.map(it => it[key].proven).find(Boolean);
  const likely = {
    order: isMonthFirst(locale) ? 'month' : 'day',
    mark: likely_mark ?? decimalMark(locale),
  };

  // Joplin puts a position in every header, and that would fill each card.
  const isFromJoplin =
    !needs_title && !is_own_export && POSITION.every(name => tallies.has(name));

  const columns = used.map((column, at) => {
    const texts = [...column.counts.keys()];
    const proven = key => votes[at][key].proven ?? elsewhere(key);
    const mark = proven('mark') ?? likely.mark;
    const currency =
      currencyNamedIn(column.name, locale) ?? localCurrency(locale);
    const settings = {
      mark,
      order:
        proven('order') ??
        (votes[at].order.in_doubt?.includes('.') ? 'day' : likely.order),
      currency:
        readCell({type: 'currency', currency, mark}, texts[0], locale).content
          ?.currency ?? currency,
      options: [
        ...groupBy(
          texts.slice(0, TRIED_FOR_TYPE).filter(it => !nameProblem(it)),
          nameKey,
        ).values(),
      ].map(([first]) => tidy(first)),
    };
    return {
      ...settings,
      name: column.name,
      role:
        isFromJoplin && POSITION.includes(column.name)
          ? 'retained'
          : roleOf(column, settings, locale),
      samples: tidy(texts.slice(0, 3).join(', ')),
      distinct: texts.length,
      has_own_currency: !!currencyNamedIn(column.name, locale),
      has_times: texts.some(text => timeOfDayIn(text)),
      is_id:
        /(\b|_)id$/i.test(column.name) ||
        texts.every(it => /^[a-z]+_?\d{4}\w*$/i.test(it)),
      holds_currencies: texts.every(isCurrency),
      doubts: {
        order: !proven('order') && votes[at].order.in_doubt,
        mark: !proven('mark') && votes[at].mark.in_doubt,
      },
    };
  });
  pairCurrencies(columns);
  const title =
    columns.find(it => nameKey(it.name) === nameKey(title_column ?? 'title')) ??
    (needs_title && chooseTitle(columns.filter(it => !it.holds_currencies)));
  return columns.map(it => (it === title ? {...it, role: 'title'} : it));
}

/** The columns that are imported by themselves: not a currency that an amount takes. */
export const ownColumns = columns =>
  columns.filter(
    column =>
      !columns.some(
        it => it.role === 'currency' && it.currency_from === column.name,
      ),
  );
