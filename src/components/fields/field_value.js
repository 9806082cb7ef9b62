import {showValue} from '../../rules/field_types';
import layout from '../../theme/layout';
import {useStore} from '../app_context';
import Txt from '../parts/txt';
import {FIELD_INPUTS} from './field_inputs';

/** A value, for reading. One that `standsAlone` says what it is, if it must. */
export default function FieldValue({value, standsAlone, ...text}) {
  const {locale} = useStore();
  if (!value) {
    return null;
  }
  const {Shown, needs_name} = FIELD_INPUTS[value.type];
  const name = standsAlone && needs_name ? `${value.name}: ` : '';
  return Shown ? (
    <Shown value={value} />
  ) : (
    <Txt lines={1} style={layout.shrink} {...text}>
      {name + showValue(value, locale)}
    </Txt>
  );
}
