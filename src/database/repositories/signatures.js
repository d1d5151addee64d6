import {inserter} from '../table';

export const SIGNATURE_COLUMNS = ['signerName', 'imageName', 'signedAt'];

export default connection => ({
  add: inserter(connection, 'signatures', ['documentId', ...SIGNATURE_COLUMNS]),
});
