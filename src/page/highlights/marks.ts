// Paints ranges with CSS Custom Highlights, which leave the page's DOM as it is.

/**
 * Translucent washes in painting order. The text keeps its own colour, so it stays legible on light
 * and dark pages and links still look like links. The capture types use their dark-scheme colours.
 */
export const MARK_COLORS = {
  insight: '#C4A7FF47',
  source_fact: '#6FD39B47',
  question: '#85B8FF47',
  action: '#F79ACB47',
  match: '#00B8D440',
  activeMatch: '#00B8D473',
  reveal: '#7C6CFF59',
};
export type MarkName = keyof typeof MARK_COLORS;

const NAME_PREFIX = 'ibid-';

const styleSheets = new WeakMap<Document, CSSStyleSheet>();
/** The registries in which each mark is set: one for each frame that shows it. */
const registriesByMark = new Map<MarkName, Set<HighlightRegistry>>();

/** A constructed style sheet adds no element, and a Content Security Policy does not apply to it. */
function createStyleSheet(view: Window & typeof globalThis): CSSStyleSheet {
  const sheet = new view.CSSStyleSheet();
  for (const [name, color] of Object.entries(MARK_COLORS)) {
    const underline = name === 'activeMatch' ? 'text-decoration:underline' : '';
    sheet.insertRule(`::highlight(${NAME_PREFIX}${name}){background-color:${color};${underline}}`);
  }
  return sheet;
}

function adoptStyleSheet(view: Window & typeof globalThis, root: DocumentOrShadowRoot): void {
  const sheet = styleSheets.get(view.document) ?? createStyleSheet(view);
  styleSheets.set(view.document, sheet);
  if (!root.adoptedStyleSheets.includes(sheet)) {
    root.adoptedStyleSheets = [...root.adoptedStyleSheets, sheet];
  }
}

/** Replaces the ranges of the mark `name`. Does nothing before Safari 17.2 and Chromium 105. */
export function paintMark(name: MarkName, ranges: Range[]): void {
  const highlightName = NAME_PREFIX + name;
  for (const registry of registriesByMark.get(name) ?? []) {
    // WebKit repaints the ranges that are removed from a highlight, but not a deleted highlight.
    registry.get(highlightName)?.clear();
    registry.delete(highlightName);
  }
  const registries = new Set<HighlightRegistry>();
  registriesByMark.set(name, registries);

  for (const range of ranges) {
    const node = range.startContainer;
    const view = node.ownerDocument?.defaultView;
    const registry = view?.CSS.highlights;
    if (!view || !registry || !node.isConnected) continue;
    adoptStyleSheet(view, node.getRootNode() as Document | ShadowRoot);
    if (!registries.has(registry)) {
      const highlight = new view.Highlight();
      highlight.priority = Object.keys(MARK_COLORS).indexOf(name);
      registry.set(highlightName, highlight);
      registries.add(registry);
    }
    registry.get(highlightName)!.add(range);
  }
}
