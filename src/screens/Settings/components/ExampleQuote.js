import {Copy, Panel} from '~components/Common';
import PricedLines from '~components/Document/PricedLines';
import {LocaleContext, useLocale} from '~context/locale';
import {blankDraft, blankLine} from '~domain/drafts';
import {createFormat} from '~domain/format';
import {calculateTotals} from '~domain/totals';
import {useSession} from '~hooks/useSession';

const LINES = [
  {kind: 'labour', qty: '2.5', price: 80},
  {kind: 'materials', qty: '1', price: 1000},
];

/** A small quote as the client would get it, if the settings had these `changes`. */
const ExampleQuote = ({changes}) => {
  const outer = useLocale();
  const {t, language, today} = outer;
  const settings = {...useSession().settings, ...changes};
  const format = createFormat({locale: settings.locale, language});
  const blank = blankDraft('quote', settings, today);
  const quote = {
    ...blank,
    letterhead: settings,
    lines: LINES.map(({kind, qty, price}) => ({
      ...blankLine(kind, settings),
      id: kind,
      description: t(`settings.exampleLine.${kind}`),
      qty,
      unitPriceMinor: price * 10 ** blank.currencyDecimals,
    })),
  };
  const remarks = [
    quote.taxRatePct === '0' && settings.exemptionNote,
    t('document.ends.quote', {date: format.day(quote.dueOrValidDate)}),
  ];
  return (
    <LocaleContext value={{...outer, format}}>
      <Panel>
        <PricedLines
          document={{...quote, ...calculateTotals(quote)}}
          audience="client"
        />
        <Copy variant="caption" ink="muted">
          {remarks.filter(Boolean).join('\n')}
        </Copy>
      </Panel>
    </LocaleContext>
  );
};

export default ExampleQuote;
