import DOMPurify from 'dompurify';

/** HTML elements that a copy keeps. None of them loads a resource or takes input. */
export const HTML_TAG_NAMES = new Set(
  `a abbr article aside b bdi bdo blockquote br caption cite code dd del dfn div dl dt em figcaption
  figure footer h1 h2 h3 h4 h5 h6 header hr i ins kbd li main nav ol p pre q rt ruby s samp section
  small span strong sub sup table tbody td tfoot th thead tr u ul var`.split(/\s+/),
);

export const MATHML_TAG_NAMES = new Set(
  `annotation math menclose merror mfenced mfrac mi mlabeledtr mmultiscripts mn mo mover mpadded
  mphantom mprescripts mroot mrow ms mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr
  munder munderover none semantics`.split(/\s+/),
);

export const HTML_ATTRIBUTE_NAMES = new Set(
  'colspan dir lang reversed rowspan scope start'.split(' '),
);

export const MATHML_ATTRIBUTE_NAMES = new Set(
  `accent accentunder close columnspan display displaystyle linethickness mathvariant notation open
  rowspan stretchy width`.split(/\s+/),
);

DOMPurify.setConfig({
  ALLOWED_TAGS: [...HTML_TAG_NAMES, ...MATHML_TAG_NAMES],
  ALLOWED_ATTR: [
    ...HTML_ATTRIBUTE_NAMES,
    ...MATHML_ATTRIBUTE_NAMES,
    ...['data-alt', 'data-lines', 'href', 'id', 'type', 'value'],
  ],
  ALLOW_ARIA_ATTR: false,
  ALLOW_DATA_ATTR: false,
  // Creating a policy would violate, and be reported under, a page's `trusted-types` directive.
  TRUSTED_TYPES_POLICY: null,
  RETURN_DOM_FRAGMENT: true,
});

/**
 * Checks a value as a copy is written. `sanitizeHtml` cannot be used then: it parses HTML, which a
 * page that enforces Trusted Types forbids.
 */
export function isSafeAttribute(tagName: string, name: string, value: string): boolean {
  return DOMPurify.isValidAttribute(tagName, name, value);
}

export function sanitizeHtml(html: string): DocumentFragment | null {
  // `setConfig` takes precedence; this option only selects the return type.
  return DOMPurify.sanitize(html, { RETURN_DOM_FRAGMENT: true });
}
