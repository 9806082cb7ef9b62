import {computed} from 'mobx';
import {useState} from 'react';
import {isSame} from '../../utils/compare';

/** Lets an observer follow only a result, and not all that the first `derive` reads. */
export default function useComputed(derive) {
  return useState(() => computed(derive, {equals: isSame}))[0].get();
}
