import {Fragment} from 'react';
import {cardValues} from '../../rules/cards';
import {useStore} from '../app_context';
import {FIELD_INPUTS} from '../fields/field_inputs';
import Txt from '../parts/txt';

/** A card's line of values, or `otherwise` if it has none. */
export default function ValueSummary({row, folder, otherwise, ...text}) {
  const shown = cardValues(row.values, folder, useStore().locale);
  const parts = shown.map(({value, name, text: words}, index) => {
    const {Shown} = FIELD_INPUTS[value.type];
    const lead = (index > 0 ? ' · ' : '') + name;
    return Shown ? (
      <Fragment key={index}>
        {lead}
        <Shown value={value} />
      </Fragment>
    ) : (
      lead + words
    );
  });
  return (
    (parts.length > 0 || !!otherwise) && (
      <Txt face="small" color="soft" lines={parts.length > 0 ? 3 : 2} {...text}>
        {parts.length > 0 ? parts : otherwise}
      </Txt>
    )
  );
}
