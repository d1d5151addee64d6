import {ignore} from '~domain/errors';

export const inTransaction = async (connection, job) => {
  try {
    await connection.exec('BEGIN IMMEDIATE');
    const result = await job();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and then refuses ROLLBACK.
    await connection.exec('ROLLBACK').catch(ignore);
    throw error;
  }
};
