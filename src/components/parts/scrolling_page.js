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
  ...props
}) {
  const frame = useRef(null);
  const scroller = useRef(null);
  const [page] = useState(() => ({
    offset: observable.box(0),
    revealed: null,

    /** Tells `found` a view's top and height in the frame, and the frame's height. */
    locate(view, found) {
      frame.current?.measureInWindow(
        (frameX, frameTop, frameWidth, frameHeight) =>
          view.current?.measureInWindow((x, top, width, height) =>
            found(top - frameTop, height, frameHeight),
          ),
      );
    },

    /** Scrolls a view into sight, or only the `{top, bottom}` part of it. */
    reveal(view, part) {
      page.revealed = [view, part];
      page.locate(view, (top, height, room) => {
        const above = top + (part?.top ?? 0);
        const below = top + (part?.bottom ?? height) + BREATHING_ROOM - room;
        // What is taller than the frame follows its own cursor.
        if (below < above && (above < 0 || below > 0)) {
          const y = page.offset.get() + (above < 0 ? above : below);
          scroller.current?.scrollTo({y, animated: false});
        }
      });
    },
  }));
  const revealAgain = () => page.revealed && page.reveal(...page.revealed);

  return (
    <PageContext value={page}>
      <View
        ref={frame}
        collapsable={false}
        style={style}
        onLayout={revealAgain}>
        <Scroller
          ref={scroller}
          keyboardShouldPersistTaps="always"
          keyboardDismissMode="interactive"
          scrollEventThrottle={16}
          onScroll={({nativeEvent}) =>
            runInAction(() => page.offset.set(nativeEvent.contentOffset.y))
          }
          onScrollBeginDrag={() => (page.revealed = null)}
          contentContainerStyle={styles.content}
          {...props}
        />
      </View>
    </PageContext>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: MARGIN},
});
