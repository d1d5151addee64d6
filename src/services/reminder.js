import {createFormat} from '~domain/format';
import {balanceOf, ensureCan} from '~domain/status';
import {requireDocument} from './documentSteps';
import {readSession} from './launch';
import {share} from './outbox';

export const sendReminder = async (app, id) => {
  const {t, language} = app.translator;
  const {settings} = await readSession(app.database);
  const invoice = await app.database.read(repositories =>
    requireDocument(repositories, id),
  );
  ensureCan(invoice, 'markPaid');
  const format = createFormat({locale: settings.locale, language});
  return share(app, {
    subject: t('reminder.subject', {number: invoice.number}),
    message: t('reminder.message', {
      client: invoice.frozenClient.name,
      number: invoice.number,
      balance: format.money(balanceOf(invoice), invoice),
      date: format.day(invoice.dueOrValidDate),
      business: settings.name,
    }),
  });
};
