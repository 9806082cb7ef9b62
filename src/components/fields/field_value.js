import {showValue} from '../../rules/field_types';
import layout from '../../theme/layout';
import {useStore} from '../app_context';
import Txt from '../parts/txt';
import {FIELD_INPUTS} from './field_inputs';

/** A value, for reading. */
export default function FieldValue({value, ...text}) {
  const {locale} = useStore();
  if (!value) {
    return null;
  }
  const {Shown} = FIELD_INPUTS[value.type];

  return Shown ? (
    <Shown value={value} style={text.style} />
  ) : (
    <Txt lines={1} style={layout.shrink} {...text}>
      {showValue(value, locale)}
    </Txt>
  );
}
