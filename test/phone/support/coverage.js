import {readFileSync} from 'node:fs';
import {Session} from 'node:inspector/promises';
import {TraceMap, originalPositionFor} from '@jridgewell/trace-mapping';
import {bundlePath} from '../native/runtime';

const DEVICE = /src\/device\/(.*)/;

/** Each function of src/device/ in a bundle, as `[place, wasCalled]`. */
function deviceFunctions(platform, scripts) {
  const path = bundlePath(platform);
  const map = new TraceMap(readFileSync(`${path}.map`, 'utf8'));
  const starts = [...readFileSync(path, 'utf8').matchAll(/(?<=^|\n)/g)].map(
    it => it.index,
  );
  return scripts
    .filter(it => it.url.endsWith(`${platform}/index.jsbundle`))
    .flatMap(it => it.functions)
    .flatMap(({ranges: [{startOffset, count}]}) => {
      const line = sortedIndex(starts, startOffset);
      const place = originalPositionFor(map, {
        line: line + 1,
        column: startOffset - starts[line],
      });
      const file = place.source?.match(DEVICE)?.[1];
      return file ? [[`${file}:${place.line}`, count > 0]] : [];
    });
}

function sortedIndex(sorted, value, low = 0, high = sorted.length) {
  const middle = Math.floor((low + high) / 2);
  if (middle === low) {
    return low;
  }
  return sorted[middle] <= value
    ? sortedIndex(sorted, value, middle, high)
    : sortedIndex(sorted, value, low, middle);
}

/** Starts counting calls. Gives a function that lists what either platform has `called`, and what both `missed`. */
export default async function watchDeviceCode() {
  const session = new Session();
  session.connect();
  await session.post('Profiler.enable');
  await session.post('Profiler.startPreciseCoverage');
  return async () => {
    const {result} = await session.post('Profiler.takePreciseCoverage');
    session.disconnect();
    const functions = ['ios', 'android'].flatMap(it =>
      deviceFunctions(it, result),
    );
    const called = functions
      .filter(([, wasCalled]) => wasCalled)
      .map(([place]) => place);
    return {
      called,
      missed: functions
        .map(([place]) => place)
        .filter(it => !called.includes(it)),
    };
  };
}
