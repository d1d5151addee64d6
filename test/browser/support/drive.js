import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {createTranslator} from '../../../src/translations';

/** Drives the preview as a user does: by what the screen says. */
export const drive = (page, language = 'en') => {
  const {t} = createTranslator(language);
  // A sheet or a dialog covers whatever is under it.
  const front = () => page.locator('#root, [aria-modal]').last();
  const get = (role, name) => front().getByRole(role, {name, exact: true});

  const phone = {
    page,
    t,
    get,
    text: text =>
      front().getByText(text, {exact: true}).filter({visible: true}),
    sees: text => expect(phone.text(text).first()).toBeVisible(),
    seesSum: (label, amount) =>
      expect(get('group', `${label}, ${amount}`)).toBeVisible(),
    tap: name => get('button', name).click(),
    tab: name => get('tab', t(`tabs.${name}`)).click(),
    back: () => phone.tap(t('common.back')),
    /** Taps the first control whose name holds `text`. */
    row: (text, role = 'button') =>
      front().getByRole(role, {name: text}).first().click(),
    choose: text => phone.row(text, 'radio'),
    fill: (label, text) => get('textbox', label).fill(text),
    search: text => front().getByRole('searchbox').fill(text),

    /** Sets what the desk's panel would. */
    control: (name, value) =>
      page.evaluate(
        ([key, json]) => {
          localStorage.setItem(key, json);
          window.dispatchEvent(new Event('storage'));
        },
        [`preview.${name}`, JSON.stringify(value)],
      ),

    setUp: async ({name = 'Finch Electrical', tax = '', markup = ''} = {}) => {
      await page.goto('/?bare');
      await phone.fill(t('fields.businessName'), name);
      await front().getByRole('textbox').nth(1).fill(tax);
      await phone.fill(t('fields.markup'), markup);
      await phone.tap(t('setup.save'));
    },

    openSample: async (count = '') => {
      await page.goto(`/?bare&sample=${count}`);
      await phone.sees(t('dashboard.recent'));
    },

    addClient: async name => {
      await phone.fill(t('fields.client'), name);
      await phone.row(t('editor.addClient', {name}));
    },

    addLine: async ({kind = 'labour', description, qty = '1', price}) => {
      await phone.tap(t('line.add'));
      await phone.choose(t(`kind.${kind}`));
      await phone.fill(t('fields.description'), description);
      await phone.fill(t('fields.quantity'), qty);
      await phone.fill(t('fields.unitPrice'), price);
      await phone.tap(t('common.add'));
    },

    /** Leaves the editor open, with a client and lines in it. */
    writeQuote: async ({
      client = 'Dana Okafor',
      lines = [{description: 'Call-out', price: '100'}],
    } = {}) => {
      await phone.tap(t('new.quote'));
      await phone.addClient(client);
      for (const line of lines) {
        await phone.addLine(line);
      }
    },

    menu: async label => {
      await phone.tap(t('document.moreActions'));
      await phone.row(label);
    },

    pickDay: async (label, day) => {
      await phone.row(label);
      await front().getByLabel('Date', {exact: true}).fill(day);
      await phone.tap(t('common.done'));
    },

    /** Draws loops that start at `from` and are `size` wide, as parts of the pad. */
    draw: async ({from = [0.12, 0.5], size = 0.72} = {}) => {
      const box = await get('img', t('signature.pad')).boundingBox();
      const unit = box.width * size;
      const at = step => [
        box.x +
          box.width * from[0] +
          unit * (step / 36 - 0.06 * Math.sin(step)),
        box.y +
          box.height * from[1] +
          unit * Math.cos(step) * (0.16 - step / 300),
      ];
      await page.mouse.move(...at(0));
      await page.mouse.down();
      for (let step = 1; step <= 36; step += 1) {
        await page.mouse.move(...at(step));
      }
      await page.mouse.up();
    },

    sign: async (name = 'Dana Okafor', where = undefined) => {
      await phone.draw(where);
      await phone.fill(t('signature.name'), name);
      await phone.tap(t('signature.accept'));
    },

    /** The file that `action` hands to the share sheet. */
    shared: async action => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        action(),
      ]);
      const bytes = await readFile(await download.path());
      return {name: download.suggestedFilename(), bytes};
    },

    pickFile: async (label, {name, bytes}) => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.tap(label),
      ]);
      await chooser.setFiles({name, mimeType: '', buffer: bytes});
    },
  };
  return phone;
};
