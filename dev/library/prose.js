// Seeded text whose words follow Zipf's law, as those of a language do.
const COMMON =
  `the of and to a in is it that for on was with as I at be this have
  from or by not but we an they you are all one about if when can more some there
  out up time then so what next week call need before after good new house work
  book idea meeting remember morning water paper garden train letter question
  market friend family project kitchen weekend evening window picture`.split(
    /\s+/,
  );
const ONSETS =
  's t c m r l p d b h n f w g st pr tr ch sh v k br gr th cl pl j qu z y'.split(
    ' ',
  );
const VOWELS = 'e a i o u ea ou ai ee oo ie é'.split(' ');
const CODAS = ['', 'n', 'r', 's', 't', 'l', 'd', 'm', 'ng', 'nt', 'ck', 'x'];
const VOCABULARY = 40000;

export default function createProse(seed) {
  let state = ((seed * 7919) % 2147483646) + 1;
  // The Park–Miller generator.
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  const times = (count, make) => Array.from({length: count}, make);
  /** Early items far more often than late ones. */
  const favouring = items =>
    items[Math.floor((items.length + 1) ** random()) - 1];
  const syllable = () =>
    favouring(ONSETS) + favouring(VOWELS) + favouring(CODAS);
  const vocabulary = [
    ...COMMON,
    ...times(VOCABULARY, () => times(between(1, 3), syllable).join('')),
  ];
  const words = count => times(count, () => favouring(vocabulary)).join(' ');
  const phrase = count =>
    words(count).replace(/^./, first => first.toUpperCase());

  /** Log-normal: mostly near the median, now and then a hundred times it. */
  function longTailed(median) {
    const normal =
      Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
    return Math.ceil(median * Math.exp(1.2 * normal));
  }

  function writing(wordCount) {
    let text = '';
    for (let left = wordCount; left > 0;) {
      const length = Math.min(left, between(5, 20));
      text += `${phrase(length)}.${random() < 0.3 ? '\n' : ' '}`;
      left -= length;
    }
    return text.trimEnd();
  }

  return {
    random,
    between,
    times,
    favouring,
    vocabulary,
    words,
    phrase,
    longTailed,
    writing,
  };
}
