import {observable, runInAction} from 'mobx';
import {createContext, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {MARGIN} from '../../theme/tokens';

const BREATHING_ROOM = 48;

/** `{reveal, locate, offset}` of the page that a component is on. */
export const PageContext = createContext(null);

/** A scroll view that keeps whatever is being typed in above the keyboard. */
export default function ScrollingPage({
  Scroller = ScrollView,
  style = layout.fill,
  children,
  ...props
}) {
  const content = useRef(null);
  const scroller = useRef(null);
  const [page] = useState(() => ({
    offset: observable.box(0),
    room: null,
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
      page.revealed = [view, part];
      page.locate(view, (top, height) => {
        const most = top + (part?.top ?? 0);
        const least =
          top + (part?.bottom ?? height) + BREATHING_ROOM - page.room;
        const y = Math.min(most, Math.max(least, page.offset.get()));
        // What is taller than the frame follows its own cursor.
        if (least < most && y !== page.offset.get()) {
          scroller.current?.scrollTo({y, animated: false});
        }
      });
    },
  }));

  function onLayout({nativeEvent}) {
    page.room = nativeEvent.layout.height;
    if (page.revealed) {
      page.reveal(...page.revealed);
    }
  }

  return (
    <PageContext value={page}>
      <View style={style} onLayout={onLayout}>
        <Scroller
          ref={scroller}
          keyboardShouldPersistTaps="always"
          keyboardDismissMode="interactive"
          scrollEventThrottle={16}
          onScroll={({nativeEvent}) =>
            runInAction(() => page.offset.set(nativeEvent.contentOffset.y))
          }
          onScrollBeginDrag={() => (page.revealed = null)}
          contentContainerStyle={styles.container}
          {...props}>
          <View ref={content} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Scroller>
      </View>
    </PageContext>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: MARGIN},
  content: {flexGrow: 1},
});
