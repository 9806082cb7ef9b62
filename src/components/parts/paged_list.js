import {FlashList} from '@shopify/flash-list';
import {reaction} from 'mobx';
import {useEffect, useRef} from 'react';

// A new first row should push the others down, and not arrive out of sight.
const FOLLOWS_TOP = {disabled: true};

/** A list over a paged model, which reads more as its end nears. */
export default function PagedList({pages, ...props}) {
  const list = useRef(null);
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
      keyExtractor={item => item.id}
      getItemType={item => item.kind}
      onEndReached={() => pages.loadMore()}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={FOLLOWS_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
