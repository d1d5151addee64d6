import {decoder} from '../table';

const decode = decoder({flags: ['isPro']});

export default connection => ({
  get: async () => {
    const [row] = await connection.all(
      'SELECT isPro, productId, lastVerifiedAt FROM entitlement',
    );
    return decode(row);
  },

  save: ({isPro, productId, lastVerifiedAt}) =>
    connection.run(
      'UPDATE entitlement SET isPro = ?, productId = ?, lastVerifiedAt = ?',
      [Number(isPro), productId, lastVerifiedAt],
    ),
});
