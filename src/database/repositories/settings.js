import {settingsSchema} from '~domain/schemas';
import {decoder, inserter, updating} from '../table';

const COLUMNS = Object.keys(settingsSchema.entries);
const decode = decoder({
  flags: [
    'hideFooter',
    'labourTaxable',
    'materialsTaxable',
    'markupIncluded',
    'showLabourShare',
  ],
});

export default connection => {
  const upsert = inserter(
    connection,
    'settings',
    ['id', ...COLUMNS],
    updating(COLUMNS),
  );
  return {
    /** Null until the business is set up. */
    get: async () => {
      const [row] = await connection.all(`SELECT ${COLUMNS} FROM settings`);
      return decode(row);
    },

    save: settings => upsert([{...settings, id: 1}]),
  };
};
