// Every thunk. Each hands a service the app: its database, device and translator.
import {createAsyncThunk} from '@reduxjs/toolkit';
import {momentOf} from '~domain/dates';
import * as backups from '~services/backup/backUp';
import {shareRawData} from '~services/backup/rawData';
import * as restores from '~services/backup/restore';
import * as clients from '~services/clients';
import {convertQuote} from '~services/convert';
import {shareCsv} from '~services/csv';
import * as documents from '~services/documents';
import {ensureRoomForQuote} from '~services/documentSteps';
import * as drafts from '~services/drafts';
import {openData, sweepFiles} from '~services/launch';
import {saveNumbering} from '~services/numbering';
import * as payments from '~services/payments';
import {previewPdf, sharePdf} from '~services/pdf';
import {savePreset} from '~services/presets';
import * as pro from '~services/pro';
import {sendReminder} from '~services/reminder';
import {saveSettings} from '~services/settings';
import {plainError} from '../plainError';
import {committed} from './commitsSlice';
import {readDocumentsAgain} from './readsSlice';

const thunksFor = (services, {changeScreens}) =>
  Object.fromEntries(
    Object.entries(services).map(([name, service]) => [
      name,
      createAsyncThunk(
        name,
        async (argument, {extra: app, dispatch}) => {
          const result = await service(app, argument);
          if (changeScreens) {
            await dispatch(readDocumentsAgain());
            dispatch(committed());
          }
          return result;
        },
        {serializeError: plainError},
      ),
    ]),
  );

const CHANGES = {
  saveDraft: drafts.saveDraft,
  duplicateDocument: drafts.duplicateDocument,
  discardWork: ({database}, id) =>
    database.housekeep(({unsavedWork}) => unsavedWork.discard(id)),
  issueDocument: documents.issueDocument,
  declineQuote: documents.declineQuote,
  updateDetails: documents.updateDetails,
  signQuote: documents.signQuote,
  deleteDocument: documents.deleteDocument,
  convertQuote,
  savePayment: payments.savePayment,
  removePayment: payments.removePayment,
  markPaid: payments.markPaid,
  markUnpaid: payments.markUnpaid,
  saveClient: clients.saveClient,
  deleteClient: clients.deleteClient,
  reassignDocuments: clients.reassignDocuments,
  savePreset,
  deletePreset: ({database}, id) =>
    database.write(({presets}) => presets.remove(id)),
  saveSettings,
  saveNumbering,
  noteBackup: ({database}, madeAt) =>
    database.housekeep(({backupState}) => backupState.noteBackup(madeAt)),
  applyRestore: restores.applyRestore,
  undoRestore: restores.undoRestore,
};

const OTHERS = {
  openData,
  sweepFiles,
  checkQuoteLimit: ({database}) => database.read(ensureRoomForQuote),
  openDraft: drafts.openDraft,
  keepWork: ({database, device}, work) =>
    database.housekeep(({unsavedWork}) =>
      unsavedWork.keep(work, momentOf(device.clock.now())),
    ),
  previewPdf,
  sharePdf,
  shareCsv,
  sendReminder,
  makeBackup: backups.makeBackup,
  shareZip: backups.shareZip,
  shareRawData,
  prepareRestore: restores.prepareRestore,
  cancelRestore: restores.cancelRestore,
  loadPrice: pro.loadPrice,
  buyPro: pro.buyPro,
  restorePro: pro.restorePro,
  verifyPro: pro.verifyPro,
};

export const jobs = {
  ...thunksFor(CHANGES, {changeScreens: true}),
  ...thunksFor(OTHERS, {changeScreens: false}),
};
