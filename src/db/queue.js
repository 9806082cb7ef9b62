import {createTaskQueue} from '../utils/tasks';
import {decodeRows} from './columns';
import {clause} from './statements';

/**
 * The one way in to a connection. Jobs run in turn, so a read never sees half
 * of a write. Each job is given `sql`, a template tag that runs one statement.
 */
export function createQueue(connection, log) {
  const enqueue = createTaskQueue();

  let mayBeInTransaction = false;

  async function sql(strings, ...values) {
    const {text, params} = clause(strings, ...values);
    return decodeRows(await connection.execute(text, params));
  }

  async function rollBack() {
    try {
      await sql`ROLLBACK`;
    } catch (error) {
      // After some failures SQLite has rolled back by itself.
      if (!/no transaction is active/.test(error.message)) {
        throw error;
      }
    }
    mayBeInTransaction = false;
  }

  const read = job =>
    enqueue(async () => {
      if (mayBeInTransaction) {
        await rollBack();
      }
      return job(sql);
    });

  async function transact(job, end) {
    try {
      mayBeInTransaction = true;
      await sql`BEGIN IMMEDIATE`;
      const result = await job(sql);
      await end();
      mayBeInTransaction = false;
      return result;
    } catch (error) {
      await rollBack().catch(log.recorder('Rolling back'));
      throw error;
    }
  }

  /** Runs a job as one transaction. */
  const write = job => read(() => transact(job, () => sql`COMMIT`));

  /** Inside a read, runs a job that writes, and keeps none of its changes. */
  sql.withoutKeeping = job => transact(job, rollBack);

  return {read, write, close: () => enqueue(() => connection.close())};
}
