import {showCalendarDate} from '../dates';
import {FIELD_TYPES} from '../field_types';
import {readDate} from './cells';

/** What the file could not settle: `{key, question, answers: [[value, title]], chosen}`. */
export function questionsAbout(columns) {
  const dated = columns.find(
    it => it.doubts.order && ['date', 'created', 'updated'].includes(it.role),
  );
  const counted = columns.find(
    it => it.doubts.mark && FIELD_TYPES[it.role]?.has_total,
  );
  const [, figure] = counted?.doubts.mark.match(/(\d+[.,]\d+)/) ?? [];
  return [
    dated && {
      key: 'order',
      chosen: dated.order,
      question: `Which day is ${dated.doubts.order}?`,
      answers: ['day', 'month'].flatMap(order => {
        const found = readDate(dated.doubts.order, order);
        return found
          ? [[order, showCalendarDate(found.date, 'MMMM').slice(0, -5)]]
          : [];
      }),
    },
    counted && {
      key: 'mark',
      chosen: counted.mark,
      question: `How much is ${figure}?`,
      answers: ['.', ','].map(mark => [
        mark,
        figure.includes(mark)
          ? `About ${Math.round(figure.replace(',', '.'))}`
          : figure.replace(/\D/, ''),
      ]),
    },
  ].filter(Boolean);
}
