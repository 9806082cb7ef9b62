import {ChoiceInput, DateInput, ChipsInput} from './picked_inputs';
import {StarRating} from './stars';
import {
  CurrencyInput,
  LinkInput,
  NumberInput,
  RatingInput,
  WordsInput,
} from './typed_inputs';

/**
 * How each type of field is drawn. An `Input` gets `{note, field, state, chain}`.
 * One that `is_picked` has no cursor.
 */
export const FIELD_INPUTS = {
  text: {Input: WordsInput, column_width: 160},
  number: {Input: NumberInput, column_width: 108},
  currency: {Input: CurrencyInput, column_width: 108},
  date: {Input: DateInput, is_picked: true, column_width: 120},
  rating: {Input: RatingInput, Shown: StarRating, column_width: 104},
  link: {Input: LinkInput, column_width: 180},
  boolean: {Input: ChipsInput, is_picked: true, column_width: 108},
  choice: {Input: ChoiceInput, is_picked: true, column_width: 120},
};
