import {expect} from '@playwright/test';
import {wait} from '../../../src/utils/tasks';
import {isModal, within} from '../native/fabric';

const QUICKEST_NEXT_TAP_MS = 150;
const PATIENCE_MS = Number(process.env.PATIENCE_MS ?? 15000);

/** Tries `check` until it no longer throws. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    await wait(10);
    try {
      return check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
    }
  }
}

const shownChildren = view =>
  view.type === 'RNSScreenStack'
    ? view.children.slice(-1)
    : view.children.filter(it =>
        isModal(it) ? it.state.is_presented : !it.props.hidden,
      );

const isInput = view => /TextInput/.test(view.type);
const isControl = ({type, props}) =>
  props.focusable || type === 'MenuView' || /Switch$/.test(type);

const textsOf = view =>
  within(view, shownChildren)
    .filter(it => it.type === 'RCTText' || isInput(it))
    .map(text =>
      within(text)
        .map(it => it.props.text ?? '')
        .join(''),
    );

const nameOf = view => view.props.accessibilityLabel ?? textsOf(view).join(' ');
const matches = (text, wanted) => wanted.test?.(text) ?? text === wanted;

/** Someone who holds the phone. A string names a control exactly. */
export default function createUser(phone) {
  const send = (...event) => phone.fabric.send(...event);
  const texts = () => textsOf(phone.fabric.root);

  function reachable() {
    const shown = within(phone.fabric.root, shownChildren);
    const modal = shown.findLast(isModal);
    return modal ? within(modal, shownChildren) : shown;
  }

  const find = (name, isWanted) =>
    eventually(() => {
      const views = reachable().filter(isWanted);
      const view =
        phone.runtime.calls_waiting === 0 &&
        views.findLast(it => matches(nameOf(it), name));
      if (!view) {
        throw new Error(
          `No ${name} among ${views.map(nameOf).join(' | ')}\nShown: ${texts().join(' | ')}`,
        );
      }
      return view;
    });

  function setText(input, text) {
    input.state.events = (input.state.events ?? 0) + 1;
    send(input, 'topChange', {text, eventCount: input.state.events});
    send(input, 'topSelectionChange', {
      selection: {start: text.length, end: text.length},
    });
  }

  const user = {
    texts,
    view: type => find(/^/, it => it.type === type),
    input: name => find(name, isInput),

    async sees(...wanted) {
      for (const text of wanted) {
        await eventually(() =>
          expect(texts()).toContainEqual(
            text.test ? expect.stringMatching(text) : text,
          ),
        );
      }
    },

    /** A list reuses its rows, so only their `top` gives the order. */
    seesInOrder: (...wanted) =>
      eventually(() => {
        const rows = reachable()
          .filter(
            it =>
              it.props.position === 'absolute' &&
              it.props.top >= 0 &&
              it.props.bottom === undefined,
          )
          .sort((a, b) => a.props.top - b.props.top);
        expect(rows.flatMap(textsOf).filter(it => wanted.includes(it))).toEqual(
          wanted,
        );
      }),

    async tap(...names) {
      for (const name of names) {
        const view = await find(
          name,
          it =>
            isControl(it) &&
            !isInput(it) &&
            it.type !== 'MenuView' &&
            !it.props.accessibilityState?.disabled,
        );
        /Switch$/.test(view.type)
          ? send(view, 'topChange', {
              value: !(view.props.value ?? view.props.on),
            })
          : send(view, 'topClick');
      }
    },

    /** Taps what closes a sheet or a screen, and waits until that has gone. */
    async leaveBy(name) {
      const {tag} = await find(name, isControl);
      await user.tap(name);
      await eventually(() =>
        expect(within(phone.fabric.root).some(it => it.tag === tag)).toBe(
          false,
        ),
      );
      await wait(QUICKEST_NEXT_TAP_MS);
    },

    async menu(name, title) {
      const menu = await find(name, it => it.type === 'MenuView');
      send(menu, 'topPressAction', {
        event: menu.props.actions.find(it => it.title === title).id,
      });
    },

    control: name => find(name, it => it.props.focusable),

    async type(name, text) {
      const input = await user.input(name);
      phone.fabric.focus(input);
      setText(input, text);
    },
  };
  return user;
}
