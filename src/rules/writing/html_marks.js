// What an HTML element means for the text inside it.
import {isSafeLink} from '../web_links';

const TAG_MARKS = {
  b: 'bold',
  strong: 'bold',
  th: 'bold',
  i: 'italic',
  em: 'italic',
  cite: 'italic',
  s: 'strike',
  del: 'strike',
  strike: 'strike',
};

const SCRIPTS = {
  sup: {sign: '^', from: '0123456789+-−=()n', to: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ'},
  sub: {sign: '_', from: '0123456789+-−=()', to: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎'},
};
const READS_PLAINLY = /^(st|nd|rd|th|\[.*|[^\p{L}\p{N}]*)$/u;

/** Raised or lowered text as plain characters: "10²", "x^(ab)". */
export function scripted(text, script) {
  const {sign, from, to} = SCRIPTS[script];
  if ([...text].every(it => from.includes(it))) {
    return [...text].map(it => to[from.indexOf(it)]).join('');
  }
  return READS_PLAINLY.test(text) ? text : `${sign}(${text})`;
}

/** The style inside an element: `{bold, italic, strike, href, script, keeps_spaces}`. */
export function styleInside(outer, tag, {href, style = ''}) {
  const css = name =>
    style.match(new RegExp(`(?:^|[;\\s])${name}\\s*:\\s*([^;]+)`, 'i'))?.[1];
  const inner = {...outer, ...(TAG_MARKS[tag] && {[TAG_MARKS[tag]]: true})};
  const [weight, slant, spaces] = style
    ? ['font-weight', 'font-style', 'white-space'].map(css)
    : [];
  const alignment = style && {super: 'sup', sub: 'sub'}[css('vertical-align')];
  return {
    bold: weight ? /bold|[6-9]00/.test(weight) : inner.bold,
    italic: slant ? /italic/.test(slant) : inner.italic,
    strike: inner.strike || style.includes('line-through'),
    href: tag === 'a' && isSafeLink(href) ? href : inner.href,
    script: SCRIPTS[tag] ? tag : alignment || inner.script,
    keeps_spaces: spaces
      ? /^(pre|break-spaces)/.test(spaces)
      : tag === 'pre' || inner.keeps_spaces,
  };
}

export const marksOf = style => [
  ...(style.href ? [{type: 'link', attrs: {href: style.href}}] : []),
  ...['bold', 'italic', 'strike']
    .filter(type => style[type])
    .map(type => ({type})),
];
