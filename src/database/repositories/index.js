import backupState from './backupState';
import clients from './clients';
import documentLists from './documentLists';
import documents from './documents';
import entitlement from './entitlement';
import letterheads from './letterheads';
import lines from './lines';
import looseImages from './looseImages';
import numbers from './numbers';
import payments from './payments';
import presets from './presets';
import series from './series';
import settings from './settings';
import signatures from './signatures';
import sums from './sums';
import unsavedWork from './unsavedWork';

export const createRepositories = connection => ({
  backupState: backupState(connection),
  clients: clients(connection),
  documentLists: documentLists(connection),
  documents: documents(connection),
  entitlement: entitlement(connection),
  letterheads: letterheads(connection),
  lines: lines(connection),
  looseImages: looseImages(connection),
  numbers: numbers(connection),
  payments: payments(connection),
  presets: presets(connection),
  series: series(connection),
  settings: settings(connection),
  signatures: signatures(connection),
  sums: sums(connection),
  unsavedWork: unsavedWork(connection),
});
