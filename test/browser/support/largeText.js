/** Runs in the page: scales text as a phone's text size does, which a browser has not. */
export const enlargeText = factor => {
  const scale = rule =>
    rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_, name, size) => `${name}:calc(${size}px * var(--text, ${factor}))`,
    );
  const {insertRule} = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, at) {
    return insertRule.call(this, scale(rule), at);
  };
  // These set allowFontScaling to false.
  const fixed = new CSSStyleSheet();
  fixed.replaceSync('[role=tablist], [aria-hidden=true] > div {--text: 1}');
  document.adoptedStyleSheets = [fixed];
};
