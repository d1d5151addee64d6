import {callLink, mailLink} from '~domain/contactLinks';
import {extendStroke, frameInk, startStroke} from '~domain/ink';
import {check} from '~domain/schemas';
import {safeFileName} from '~domain/text';
import * as values from '~domain/values';

const read = (kind, typed) => {
  const {value, problems} = check({...values}[kind], typed);
  return problems ? `refused: ${problems[''].error}` : value;
};

test.each([
  ['name', '  Dana\tOkafor\r\n', 'Dana Okafor'],
  ['name', 'Da\u0000na \ud83d', 'Dana'],
  ['name', ' \u00a0 ', 'refused: required'],
  ['name', '🔌'.repeat(200), '🔌'.repeat(200)],
  ['name', 'x'.repeat(201), 'refused: tooLong'],
  ['notes', 'One\r\nTwo', 'One\nTwo'],
  ['notes', '  ', null],
  ['address', ' 18 Alder Lane \n\n Brooklyn ', '18 Alder Lane\nBrooklyn'],
  ['email', ' zoë@müller.example ', 'zoë@müller.example'],
  ['email', 'dana@', 'refused: email'],
  ['iban', 'IBAN: de89 3704\u00a00044-0532 0130 00', 'DE89370400440532013000'],
  ['iban', 'DE89 3704 0044 0532 0130 01', 'refused: iban'],
  ['link', 'paypal.me/finch', 'https://paypal.me/finch'],
  ['link', 'Https://pay.example?to=finch', 'https://pay.example?to=finch'],
  ['link', 'file:///etc', 'refused: link'],
  ['colour', ' 0f766e', '#0F766E'],
  ['colour', '#fc0', '#FFCC00'],
  ['colour', 'red;}', 'refused: colour'],
  ['prefix', 'INV-{ YEAR }-', 'INV-{year}-'],
  ['prefix', 'QT- ', 'QT-'],
  ['prefix', 'Quote ', 'Quote '],
  ['prefix', 'RE-{jahr}-', 'refused: yearToken'],
])('%s %j', (kind, typed, expected) => {
  expect(read(kind, typed)).toBe(expected);
});

test.each([
  ['2027/0001 Finch Electrical', '2027-0001 Finch Electrical.pdf'],
  ['../QT-1 A:B*"C"? 100% #1.', 'QT-1 A-BC 100 1.pdf'],
  [`QT-1 ${'😀'.repeat(200)}`, `QT-1 ${'😀'.repeat(55)}.pdf`],
])('the file for %j', (text, name) => {
  expect(safeFileName(text, 'pdf')).toBe(name);
});

test.each([
  ['(718) 555-0142 ext. 12', 'tel:7185550142'],
  ['+49 (0)30 / 123 456', 'tel:+4930123456'],
])('calling %s', (phone, link) => expect(callLink(phone)).toBe(link));

test('an email address cannot add fields to a mail', () => {
  expect(mailLink('a@b.example?bcc=x')).toBe('mailto:a@b.example%3Fbcc%3Dx');
});

test('a signature gets the same frame wherever on the pad it is drawn', () => {
  const frameAt = (x, y) =>
    frameInk([extendStroke(startStroke({x, y}), {x: x + 200, y: y + 40})], 2);
  expect(frameAt(0, 0)).toEqual({x: -8, y: -34, width: 216, height: 108});
  expect(frameAt(100, 300)).toEqual({x: 92, y: 266, width: 216, height: 108});
});
