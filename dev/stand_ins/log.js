import createErrorLog from '../../src/files/error_log';
import {Refusal} from '../../src/rules/refusal';

/** The phone's own log, with `onError(error, context)` told of each entry. */
export default function createWatchedLog(files, clock, onError) {
  const log = createErrorLog(files, clock);
  const {record} = log;
  log.record = (context, error) => {
    if (!(error instanceof Refusal)) {
      onError(error, context);
    }
    return record(context, error);
  };
  return log;
}
