// Worklets, Reanimated and the gesture handler. There is no UI thread, so nothing moves.
import {EMITTER, unobserved} from './modules';

const SERIALIZABLE =
  'Array Boolean Error HostObject Map NonWorkletFunction Null Number Object RegExp Set String TurboModuleLike Undefined Worklet'.split(
    ' ',
  );

export default function animationModules({is_ios: isIos}, {realm}, strict) {
  return {
    WorkletsModule: {
      start() {},
      installTurboModule() {
        realm.__workletsModuleProxy = strict('Worklets', {
          ...Object.fromEntries(
            SERIALIZABLE.map(kind => [
              `createSerializable${kind}`,
              value => ({value}),
            ]),
          ),
          ...unobserved(
            'scheduleOnUI runOnUISync registerCustomSerializable scheduleOnRuntimeWithId runOnRuntimeSyncWithId loadUnpackersWithCode synchronizableGetDirty synchronizableGetBlocking synchronizableSetBlocking synchronizableSetDirty getUIRuntimeHolder getUISchedulerHolder',
          ),
          createShareable: (runtimeId, initial) => ({initial}),
          createSynchronizable: () => ({}),
          getStaticFeatureFlag: () => false,
        });
        return true;
      },
    },
    ReanimatedModule: {
      installTurboModule() {
        realm.__reanimatedModuleProxy = strict('Reanimated', {
          ...unobserved(
            'registerEventHandler unregisterEventHandler markNodeAsRemovable unmarkNodeAsRemovable setViewStyle setDynamicFeatureFlag setCSSEventHandler configureLayoutAnimationBatch',
          ),
          getSettledUpdates: () => [],
          getStaticFeatureFlag: () => false,
        });
        return true;
      },
    },
    [isIos ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: {
      ...EMITTER,
      ...unobserved(
        'startOperationBatch finishOperationBatch createAnimatedNode dropAnimatedNode connectAnimatedNodes disconnectAnimatedNodes connectAnimatedNodeToView disconnectAnimatedNodeFromView addAnimatedEventToView removeAnimatedEventFromView setAnimatedNodeValue startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue getValue restoreDefaultValues startAnimatingNode stopAnimation',
      ),
    },
    RNGestureHandlerModule: {
      ...unobserved(
        'createGestureHandler attachGestureHandler updateGestureHandler dropGestureHandler flushOperations',
      ),
      install: () => true,
    },
  };
}
