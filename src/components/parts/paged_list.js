import {FlashList} from '@shopify/flash-list';
import {reaction} from 'mobx';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';

// A new first row should push the others down, and not arrive out of sight.
const KEEP_AT_TOP = {disabled: true};

// Each batch costs a layout, and the library's own are of two rows.
const FIRST_SCREEN = {initialDrawBatchSize: 10};

// FlashList throws if it hears of a row's size after the list has grown shorter.
function cellWithin(count) {
  return function Cell({index, onLayout, ...props}) {
    return (
      <View
        {...props}
        onLayout={event => index < count.current && onLayout(event)}
      />
    );
  };
}

/** A list over a paged model, which reads more as its end nears. */
export default function PagedList({pages, ...props}) {
  const list = useRef(null);
  const count = useRef(0);
  count.current = props.data.length;
  const [Cell] = useState(() => cellWithin(count));
  useEffect(
    () =>
      reaction(
        () => pages.restarts,
        () => list.current?.scrollToOffset({offset: 0, animated: false}),
      ),
    [pages],
  );
  return (
    <FlashList
      ref={list}
      CellRendererComponent={Cell}
      keyExtractor={item => item.id}
      getItemType={item => item.kind}
      onEndReached={() => pages.loadMore()}
      onEndReachedThreshold={1.5}
      overrideProps={FIRST_SCREEN}
      drawDistance={120}

      maintainVisibleContentPosition={KEEP_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
