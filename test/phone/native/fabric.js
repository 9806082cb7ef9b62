// Fabric's side of the renderer: a tree of views, and the events that they send.
import {WINDOW} from './core';
import {unobserved} from './modules';

const ROW_HEIGHT = 40;

const MENU_VIEW = {
  NativeProps: {
    actions: 'Array',
    title: 'String',
    shouldOpenOnLongPress: 'boolean',
    accessibilityLabel: 'String',
  },
  directEventTypes: {topPressAction: {registrationName: 'onPressAction'}},
};

export const within = (view, childrenOf = it => it.children) => [
  view,
  ...childrenOf(view).flatMap(child => within(child, childrenOf)),
];

export const isModal = view => /ModalHostView$/.test(view.type);

// There is no layout. Whatever scrolls fills the window, and all else is one row high.
const sizeOf = view => ({
  width: WINDOW.width,
  height: within(view).some(it => /ScrollView$/.test(it.type))
    ? WINDOW.height
    : ROW_HEIGHT,
});

export default function createFabric(phone, runtime, strict) {
  let handleEvent;
  let focused = null;

  const fabric = {
    root: {type: 'Root', props: {}, children: [], state: {}},
    send: (view, name, payload) =>
      runtime.call(() =>
        handleEvent(
          view.handle,
          name,
          runtime.copyIn({target: view.tag, ...payload}),
        ),
      ),
    focused: () =>
      within(fabric.root).find(it => it.tag === focused?.tag && it.tag),
    focus(view) {
      if (focused?.tag !== view?.tag) {
        const last = fabric.focused();
        focused = view;
        last && fabric.send(last, 'topBlur');
        view && fabric.send(view, 'topFocus');
      }
    },
  };

  function mount(view) {
    const {props, state} = view;
    if (props.onLayout && !state.is_mounted) {
      fabric.send(view, 'topLayout', {layout: {x: 0, y: 0, ...sizeOf(view)}});
    }
    if (props.autoFocus && !state.is_mounted) {
      fabric.focus(view);
    }
    // iOS presents no modal over one of its own screens, and never tries again.
    if (
      isModal(view) &&
      !state.is_mounted &&
      !(phone.is_ios && phone.is_covered)
    ) {
      state.is_presented = true;
      fabric.send(view, 'topShow');
    }
    if (state.is_presented && props.visible === false) {
      state.is_presented = false;
      fabric.send(view, 'topDismiss');
    }
    state.is_mounted = true;
  }

  const later = run => runtime.realm.setTimeout(run, 0);
  const clone = (view, props, children) => ({
    ...view,
    props: {...view.props, ...props},
    children: [...children],
  });
  const measure = (view, reply) =>
    reply(0, 0, ...Object.values(sizeOf(view)), 0, 0);
  const measuring = {
    measure,
    measureInWindow: measure,
    measureLayout: (view, other, fail, reply) => measure(view, reply),
  };
  const commands = strict('ViewCommands', {
    ...unobserved(
      'scrollTo scrollToEnd setTextAndSelection setValue setNativeValue postMessage',
    ),
    injectJavaScript: (view, [code]) => phone.injected.push(code),
    focus: view => later(() => fabric.focus(view)),
    blur: view => later(() => focused?.tag === view.tag && fabric.focus(null)),
  });

  Object.assign(runtime.realm, {
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({
      MenuView: MENU_VIEW,
      genericBubblingEventTypes: {},
      genericDirectEventTypes: {},
    }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    nativeFabricUIManager: {
      ...measuring,
      ...unobserved('setIsJSResponder sendAccessibilityEvent setNativeProps'),
      createNode: (tag, type, rootTag, props, handle) => ({
        tag,
        type,
        props: {...props},
        handle,
        children: [],
        state: {},
      }),
      cloneNodeWithNewChildren: view => clone(view, {}, []),
      cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
      appendChild: (view, child) => view.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot(rootTag, children) {
        fabric.root.children = children;
        later(() => within(fabric.root).forEach(mount));
      },
      findShadowNodeByTag_DEPRECATED: tag =>
        within(fabric.root).find(it => it.tag === tag),
      registerEventHandler: handler => (handleEvent = handler),
      dispatchCommand: (view, name, args) => commands[name](view, args),
    },
  });

  fabric.modules = {
    NativeDOMCxx: {
      ...measuring,
      ...unobserved('setNativeProps'),
      linkRootNode: () => fabric.root,
    },
  };
  return fabric;
}
