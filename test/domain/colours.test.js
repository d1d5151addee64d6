import fc from 'fast-check';
import {brandShades, contrast} from '~theme/brand';
import {dark, light, paper} from '~theme/colors';
import {SEEDED} from '../support/arbitraries';

const below = (least, pairs) => pairs.filter(pair => contrast(...pair) < least);

test.each(Object.entries({light, dark}))(
  'the %s palette passes WCAG AA',
  (_, c) => {
    const onGrounds = ink => [c.page, c.card].map(ground => [ink, ground]);
    const text = [
      ...[c.text, c.muted, c.link, c.danger].flatMap(onGrounds),
      ...Object.values(c.tones).flatMap(({ink, tint}) => [
        [ink, tint],
        [ink, c.card],
      ]),
      [c.muted, c.chip],
      [c.text, c.band],
      [c.onAccent, c.accent],
      [c.onDanger, c.danger],
      [c.onSelected, c.selected],
      [c.onHeaderMuted, c.header],
    ];
    expect(below(4.5, text)).toEqual([]);
    expect(below(3, [...onGrounds(c.outline), [c.indicator, c.card]])).toEqual(
      [],
    );
  },
);

test('any brand colour prints legibly', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), rgb => {
      const {fill, onFill, tint, text} = brandShades(
        `#${rgb.toString(16).padStart(6, '0')}`,
      );
      expect(
        below(4.5, [
          [onFill, fill],
          [text, tint],
          [text, paper.sheet],
        ]),
      ).toEqual([]);
    }),
    {...SEEDED, examples: [[0xffffff], [0x777777]]},
  );
});
