import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {CORNER, TOUCH} from '../../theme/tokens';
import {IconButton} from '../parts/button';

/** A button in a toolbar. One that can be on or off is given `isOn`. */
export function Tool({isOn, onPress, ...props}) {
  const styles = useStyles();
  return (
    <IconButton
      color={isOn ? 'accent' : 'text'}
      accessibilityState={{selected: isOn}}
      onPress={() => onPress()}
      style={isOn && styles.on}
      {...props}
    />
  );
}

export const UndoTools = observer(({note, hasRedo = true}) => (
  <>
    <Tool
      label="Undo edit"
      icon="undo"
      disabled={!note.can_undo}
      onPress={note.undo}
    />
    {hasRedo && (
      <Tool
        label="Redo edit"
        icon="redo"
        disabled={!note.can_redo}
        onPress={note.redo}
      />
    )}
  </>
));

/** Tools that scroll if they must, with a button that shows there are more. */
export function ScrollingTools({children}) {
  const styles = useStyles();
  const scroller = useRef(null);
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setAtEnd] = useState(false);
  const offset = useRef(0);
  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={measured => setContentWidth(measured)}
        onScroll={({nativeEvent}) => {
          offset.current = nativeEvent.contentOffset.x;
          setAtEnd(offset.current + width >= contentWidth - 1);
        }}>
        {children}
      </ScrollView>
      {contentWidth > width + 1 && (
        <Tool
          label="More tools"
          icon={isAtEnd ? 'back' : 'forward'}
          color="soft"
          style={styles.more}
          onPress={() =>
            scroller.current.scrollTo({
              x: isAtEnd ? 0 : offset.current + width - TOUCH,
            })
          }
        />
      )}
    </>
  );
}

/** The slim bar above the keyboard. */
export default function Toolbar({label, children}) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={label} style={styles.bar}>
      {children}
    </View>
  );
}

export const Spacer = () => <View style={layout.fill} />;

const useStyles = themed(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  on: {borderRadius: CORNER, backgroundColor: colors.well},
  more: {borderStartWidth: 1, borderStartColor: colors.line},
}));
