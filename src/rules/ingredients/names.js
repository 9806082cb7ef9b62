import pluralize from 'pluralize';
import {readAmount} from './amounts';
import {contentOf, splitClauses} from './asides';
import {startsSetName} from './set_names';
import {isIn, skip} from './tokens';
import {
  KINDS,
  MANNERS,
  MEASURE_SIZES,
  PREPARATIONS,
  PROCESSES,
  PURPOSES,
  REMARK_OPENERS,
  REMARK_WORDS,
  SEPARATORS,
  SIZES,
  words,
} from './words';

const JOINERS = words(', and or to & /');
const CUTS = words('thick thin fine');
const DEGREES = words('extra very');
// "cut in half" is a remark, but "steel cut oats" is a name.
const MAYBE_OPENERS = words('at cut');
const FOR = words('for to');
const END_MARKS = new Set([...SEPARATORS, ...words('* ! ? and or')]);
const PARTICIPLE = /[a-z]{3}ed$/;
const LONGEST_KEPT_ASIDE = 3;
const REMARKS = new Set([
  ...MANNERS,
  ...MEASURE_SIZES,
  ...PREPARATIONS,
  ...PROCESSES,
  ...REMARK_OPENERS,
  ...REMARK_WORDS,
]);

// What follows "chopped", "very thinly sliced" or "freshly ground", or null.
function afterPreparation(tokens) {
  const [verb, ...rest] = skip(CUTS, skip(MANNERS, tokens));
  const isPreparation =
    isIn(PREPARATIONS, verb) ||
    (isIn(MANNERS, tokens[0]) && isIn(PROCESSES, verb));
  return isPreparation && !startsSetName(tokens) ? rest : null;
}

function afterSize(tokens) {
  const [size, ...rest] = skip(DEGREES, tokens);
  return isIn(SIZES, size) && !startsSetName(tokens) ? rest : null;
}

function dropSizeAndPreparation(tokens) {
  if (isIn(KINDS, tokens[0])) {
    return [tokens[0], ...dropSizeAndPreparation(tokens.slice(1))];
  }
  const rest = afterSize(tokens) ?? afterPreparation(tokens);
  return rest?.some(token => token.is_word)
    ? dropSizeAndPreparation(skip(JOINERS, rest))
    : tokens;
}

function startsRemark(tokens) {
  const [first, ...rest] = tokens;
  if (isIn(FOR, first)) {
    return isIn(PURPOSES, rest[0]);
  }
  if (first.lower === 'or') {
    return readAmount(rest) !== null || rest[0]?.lower === 'more';
  }
  if (isIn(MAYBE_OPENERS, first)) {
    return isIn(REMARKS, rest[0]);
  }
  if (isIn(SIZES, first)) {
    return rest.length === 0;
  }
  // "ham chopped" ends in a remark; "tinned chopped tomatoes" does not.
  const next = afterPreparation(tokens);
  return next
    ? next.length === 0 || isIn(REMARKS, next[0]) || isIn(CUTS, next[0])
    : isIn(REMARK_OPENERS, first);
}

// True when nothing more of a name can follow.
export const endsName = tokens =>
  tokens.length === 0 ||
  (isIn(SEPARATORS, tokens[0]) && tokens[1]?.is_spaced !== false) ||
  startsRemark(tokens);

function dropRemark(tokens) {
  const end = tokens.findIndex(
    (_, at) => at > 0 && startsRemark(tokens.slice(at)),
  );
  return end < 0 ? tokens : tokens.slice(0, end);
}

const dropEndMarks = tokens => skip(END_MARKS, [...tokens].reverse()).reverse();

const isKind = aside => contentOf(aside).every(token => isIn(KINDS, token));

function isRemark(aside) {
  const content = contentOf(aside);
  const rest = skip(KINDS, readAmount(content)?.rest ?? content);
  return (
    rest.length === 0 ||
    rest.length > LONGEST_KEPT_ASIDE ||
    rest.some(token => isIn(REMARKS, token) || PARTICIPLE.test(token.lower))
  );
}

function beforeRemark(clauses) {
  const end = clauses.findIndex(clause => isRemark(clause) && !isKind(clause));
  return end < 0 ? clauses : clauses.slice(0, end);
}

const spaced = ([first, ...rest]) =>
  first ? [{...first, is_spaced: true}, ...rest] : [];

// What is bought. An aside that is not plainly a remark stays in the name, so
// that "eggs, milk" is never lost in a row of eggs.
export function readName(tokens, brackets) {
  const [head, ...clauses] = splitClauses(dropSizeAndPreparation(tokens));
  const name = dropRemark(head);
  const asides = [
    ...(name.length < head.length ? [] : beforeRemark(clauses)),
    ...brackets,
  ];
  return [
    ...asides.filter(isKind).map(contentOf).flatMap(spaced),
    ...spaced(dropEndMarks(name)),
    ...asides.filter(aside => !isKind(aside) && !isRemark(aside)).flat(),
  ];
}

// The singular alone will not do: pluralize makes "cooky" of "cookies" and
// "chilly" of "chillies". Their plurals agree, once -is is spelled -ies.
const numberless = word =>
  pluralize.plural(pluralize.singular(word)).replace(/is$/, 'ies');

// The same for a name in any case, singular or plural.
export function nameKey(name) {
  const parts =
    name.normalize('NFC').toLowerCase().replace(/[‘’]/g, "'").match(/\S+/g) ??
    [];
  const isNoun = at => at === parts.length - 1 || parts[at + 1] === 'of';
  return parts
    .map((word, at) => (isNoun(at) ? numberless(word) || word : word))
    .join(' ');
}
