export default connection => ({
  get: async () => {
    const [state] = await connection.all(
      'SELECT lastBackupAt, changedSince FROM backupState',
    );
    return state;
  },

  noteChange: now =>
    connection.run(
      'UPDATE backupState SET changedSince = ? WHERE changedSince IS NULL',
      [now],
    ),

  noteBackup: madeAt =>
    connection.run(
      'UPDATE backupState SET lastBackupAt = ?, changedSince = NULL',
      [madeAt],
    ),
});
