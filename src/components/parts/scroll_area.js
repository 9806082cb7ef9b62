import {observable, runInAction} from 'mobx';
import {createContext, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {MARGIN} from '../../theme/tokens';

const CARET_MARGIN = 48;

/** `{reveal, locate, offset}` of the area that a component is on. */
export const ScrollAreaContext = createContext(null);

/** A scroll view that keeps whatever is being typed in above the keyboard. */
export default function ScrollArea({
  Scroller = ScrollView,
  style = layout.fill,
  offset,
  children,
  ...props
}) {
  const content = useRef(null);
  const scroller = useRef(null);
  const [area] = useState(() => ({
    offset: offset ?? observable.box(0),
    viewportHeight: null,
    revealed: null,

    /**
     * Tells `found` a view's top and height within the content. Its place on the
     * screen would not do, since news of a scroll can lag behind quick typing.
     */
    locate(view, found) {
      if (content.current) {
        view.current?.measureLayout(content.current, (x, top, width, height) =>
          found(top, height),
        );
      }
    },

    /** Scrolls a view into sight, or only the `{top, bottom}` part of it. */
    reveal(view, part) {
      area.revealed = [view, part];
      area.locate(view, (top, height) => {
        const maxOffset = top + (part?.top ?? 0);
        const minOffset =
          top + (part?.bottom ?? height) + CARET_MARGIN - area.viewportHeight;
        const y = Math.min(maxOffset, Math.max(minOffset, area.offset.get()));
        // What is taller than the frame follows its own cursor.
        if (minOffset < maxOffset && y !== area.offset.get()) {
          scroller.current?.scrollTo({y, animated: false});
        }
      });
    },
  }));

  function onLayout({nativeEvent}) {
    area.viewportHeight = nativeEvent.layout.height;
    if (area.revealed) {
      area.reveal(...area.revealed);
    }
  }

  return (
    <ScrollAreaContext value={area}>
      <View style={style} onLayout={onLayout}>
        <Scroller
          ref={scroller}
          keyboardShouldPersistTaps="always"
          // Android would jump to the top of a long editor that takes the focus.
          scrollsChildToFocus={false}
          scrollEventThrottle={16}
          onScroll={({nativeEvent}) =>
            runInAction(() => area.offset.set(nativeEvent.contentOffset.y))
          }
          onScrollBeginDrag={() => (area.revealed = null)}
          contentContainerStyle={styles.container}
          {...props}>
          <View ref={content} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Scroller>
      </View>
    </ScrollAreaContext>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: MARGIN},
  content: {flexGrow: 1},
});
