import {brandShades} from '~theme/brand';
import {paper as colors} from '~theme/colors';
import {markup} from './html';
import * as page from './page';

const textClasses = Object.entries(page.TEXT).map(
  ([name, {size, line, bold, spacing = 0}]) =>
    `.${name}{font-size:${size}px;line-height:${line}px;font-weight:${
      bold ? 700 : 400
    };letter-spacing:${spacing}px}`,
);

// The font is the system's, because the phones' printers do not wait for one to
// load. A page has only a least height, so that any overflow flows on.
export const stylesFor = ({paper, cssMargins, brandColor}) => {
  const brand = brandShades(brandColor);
  const points = page.PAGE_POINTS[paper];
  const box = page.pageBox(paper);
  const {x, y} = page.CELL_PADDING;
  const pageRule =
    cssMargins &&
    `@page{size:${points.width}pt ${points.height}pt;margin:${points.margin}pt}`;
  return markup`${pageRule}
*{box-sizing:border-box;margin:0;padding:0}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none}
body{width:${box.width}px;color:${colors.text};font-family:Helvetica,Roboto,Arial,sans-serif;font-variant-ligatures:none}
p,td:first-child{white-space:pre-wrap;overflow-wrap:anywhere}
${textClasses}
.page{position:relative;min-height:${box.height}px;padding-bottom:${page.FOOTER_HEIGHT}px}
.page+.page{page-break-before:always}
footer{position:absolute;left:0;right:0;bottom:0;display:flex;justify-content:space-between;padding-top:8px;border-top:1px solid ${colors.rule};font-size:11px}
.section{padding-top:${page.SECTION_GAP}px}
.spaced{padding-top:${page.SMALL_GAP}px}
.beside,.pair{display:flex;align-items:flex-start;gap:${page.PAIR_GAP}px}
.beside>*{flex:none}
.beside>.grow,.pair p{flex:1;min-width:0}
.pair span,td,th{white-space:nowrap}
.muted,.pair.fact p{color:${colors.muted}}
.brand{color:${brand.text}}
.bold{font-weight:700}
.end{text-align:right}
.letterhead{padding-bottom:${page.RULE_GAP}px;border-bottom:2px solid ${brand.fill}}
.logo{max-width:${page.LOGO_SLOT.width}px;max-height:${page.LOGO_SLOT.height}px;object-fit:contain}
.stamp{width:fit-content;margin:${page.SMALL_GAP}px 0 0 auto;padding:2px 12px;border:2px solid;border-radius:6px;color:${colors.paid};letter-spacing:2px}
table{width:100%;table-layout:fixed;border-spacing:0}
tr{page-break-inside:avoid}
td,th{padding:${y}px ${x}px ${y}px 0;text-align:right;vertical-align:top}
td{border-bottom:1px solid ${colors.rule}}
tr.strong{background:${brand.fill};color:${brand.onFill}}
tr>:first-child{padding-left:${x}px}
tr>:nth-child(-n+2){text-align:left}
.sums{margin-left:auto;padding:0 ${x}px}
.band{padding:${page.BAND_PADDING}px ${x}px;border-radius:8px;background:${brand.tint}}
.qr{width:${page.QR_SIZE}px;height:${page.QR_SIZE}px}
.signature{display:flex;align-items:flex-end;width:${page.SIGNATURE_SLOT.width}px;height:${page.SIGNATURE_SLOT.height}px;padding-bottom:3px;border-bottom:1px solid ${colors.line}}
.signature img{height:100%}`;
};
