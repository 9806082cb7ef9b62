import {describeError} from '../rules/error_reports';
import {Refusal} from '../rules/refusal';
import {createTaskQueue} from '../utils/tasks';

const ENTRIES_KEPT = 50;

/** The `log` service: the latest errors, in a file that outlives a crash. */
export default function createErrorLog(files, clock) {
  const path = `${files.documents_dir}/errors.json`;
  const enqueue = createTaskQueue();
  let entries = null;

  function add(context, error) {
    const entry = {context, ...describeError(error)};
    const same = entries.find(
      it => it.context === context && it.message === entry.message,
    );
    entries = [
      {...entry, at: clock.now(), count: (same?.count ?? 0) + 1},
      ...entries.filter(it => it !== same),
    ].slice(0, ENTRIES_KEPT);
  }

  async function load() {
    try {
      entries ??= (await files.exists(path))
        ? [...JSON.parse(await files.readText(path))]
        : [];
    } catch (error) {
      entries = [];
      add('Reading the error log', error);
    }
    return entries;
  }

  const save = () =>
    files
      .writeText(path, JSON.stringify(entries))
      .catch(error => add('Writing the error log', error));

  const log = {
    /** A refusal is no fault, but what caused it may be. Never rejects. */
    async record(context, error) {
      if (error instanceof Refusal) {
        await (error.cause && log.record(context, error.cause));
      } else {
        await enqueue(() =>
          load()
            .then(() => add(context, error))
            .then(save),
        );
      }
    },

    /** For a promise's `catch`. */
    recorder: context => error => {
      log.record(context, error);
    },

    /** Newest first: `{at, count, context, message, frames}`. */
    read: () => enqueue(load),

    clear: () =>
      enqueue(() => {
        entries = [];
        return save();
      }),
  };
  return log;
}
