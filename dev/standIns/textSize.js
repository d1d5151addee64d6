// A browser has no text size setting that React Native sees, so this plays one.

/** Must run before React Native writes its first style. */
export const scaleStyles = factor => {
  const scale = rule =>
    rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_, name, size) => `${name}:calc(${size}px * var(--text, ${factor}))`,
    );
  const {insertRule} = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, at) {
    return insertRule.call(this, scale(rule), at);
  };
  // Where the app limits scaling: the header, the tab bar and drawings.
  const limits = new CSSStyleSheet();
  limits.replaceSync(
    'header {--text: 1.3} [role=tablist], [role=none][aria-hidden] {--text: 1}',
  );
  document.adoptedStyleSheets = [limits];
};

export const reportFontScale = (Dimensions, fontScale) => {
  const report = () => Object.assign(Dimensions.get('window'), {fontScale});
  report();
  Dimensions.addEventListener('change', report);
};
