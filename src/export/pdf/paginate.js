// iOS neither repeats a table's head nor honours `break-inside`, so the pages
// are made here. A box may belong to a `flow`, such as the rows of a table: the
// flow's `overhead` is paid on each page that it reaches, and its `render` wraps
// the boxes that land there.

/** Runs of boxes that must share a page. */
const keptTogether = boxes => {
  const runs = [];
  boxes.forEach((box, index) => {
    if (box.keepWithPrevious || boxes[index - 1]?.keepWithNext) {
      runs[runs.length - 1].push(box);
    } else {
      runs.push([box]);
    }
  });
  return runs;
};

const heightAfter = (previous, run) =>
  run.reduce((sum, box, index) => {
    const continues = box.flow === (run[index - 1] ?? previous)?.flow;
    return sum + box.height + (box.flow && !continues ? box.flow.overhead : 0);
  }, 0);

const renderPage = boxes => {
  const groups = [];
  for (const {flow, html} of boxes) {
    const last = groups[groups.length - 1];
    if (flow && last?.flow === flow) {
      last.parts.push(html);
    } else {
      groups.push({flow, parts: [html]});
    }
  }
  return groups.map(({flow, parts}) => (flow ? flow.render(parts) : parts));
};

/** Returns the HTML of each page's content. */
export const paginate = (boxes, pageHeight) => {
  const pages = [[]];
  let used = 0;
  for (const run of keptTogether(boxes)) {
    const page = pages[pages.length - 1];
    const height = heightAfter(page[page.length - 1], run);
    if (used > 0 && used + height > pageHeight) {
      pages.push(run);
      used = heightAfter(null, run);
    } else {
      page.push(...run);
      used += height;
    }
  }
  return pages.map(renderPage);
};
