import {ChoiceInput, DateInput, YesNoInput} from './picked_inputs';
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
 * A value that `needs_name` means nothing without it: "4", "Yes".
 */
export const FIELD_INPUTS = {
  text: {Input: WordsInput, column_width: 160},
  number: {Input: NumberInput, column_width: 108, needs_name: true},
  currency: {Input: CurrencyInput, column_width: 108},
  date: {Input: DateInput, column_width: 120},
  rating: {Input: RatingInput, Shown: StarRating, column_width: 104},
  link: {Input: LinkInput, column_width: 180},
  boolean: {Input: YesNoInput, column_width: 108, needs_name: true},
  choice: {Input: ChoiceInput, column_width: 120},
};
