import {momentOf} from '~domain/dates';
import {failAs, ignore} from '~domain/errors';
import {createQueue} from '~domain/queue';
import {migrate} from './migrate';
import migrations from './migrations';
import {createRepositories} from './repositories';
import {inTransaction} from './transaction';

const DATABASE_FILE = 'quotebelt.db';

/**
 * One connection behind one queue: no statement ever runs inside another job's
 * transaction. A job gets the repositories, and must not queue another job.
 */
export const createDatabase = ({sql, clock}) => {
  const enqueue = createQueue();
  let session = null;

  const queued = (errorCode, job) => enqueue(job).catch(failAs(errorCode));

  const replaceSession = async next => {
    const old = session;
    session = next;
    await old?.connection.close().catch(ignore);
  };

  const housekeep = job =>
    queued('saveFailed', () =>
      inTransaction(session.connection, () => job(session.repositories)),
    );

  return {
    /** The folder of the open database, or null. */
    folder: () => session?.folder ?? null,

    open: folder =>
      queued('databaseUnreadable', async () => {
        await replaceSession(null);
        const connection = await sql.open(`${folder}/${DATABASE_FILE}`);
        try {
          await migrate(connection, migrations);
        } catch (error) {
          await connection.close().catch(ignore);
          throw error;
        }
        const repositories = createRepositories(connection);
        session = {folder, connection, repositories};
      }),

    close: () => enqueue(() => replaceSession(null)),

    read: job => queued('readFailed', () => job(session.repositories)),

    /** A transaction that changes what a backup would hold. */
    write: job =>
      housekeep(async repositories => {
        const now = momentOf(clock.now());
        await repositories.backupState.noteChange(now);
        return job(repositories, now);
      }),

    /** A transaction that does not, and so calls for no new backup. */
    housekeep,

    /** A second database, for a restore to fill beside this one. */
    createSpare: () => createDatabase({sql, clock}),

    /** Continues on the spare's open connection. This step cannot fail. */
    switchTo: spare => enqueue(() => replaceSession(spare.handOver())),

    handOver: () => {
      const handed = session;
      session = null;
      return handed;
    },
  };
};
