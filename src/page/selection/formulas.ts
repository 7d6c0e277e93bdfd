import { formatScript } from './scriptNotation';

/** MathML, and the elements in which KaTeX, MathJax and MediaWiki draw one formula. */
export const FORMULA_SELECTOR =
  'math,.katex,.MathJax,.MathJax_CHTML,.MathJax_SVG,mjx-container,.mwe-math-element';

/** One letter, one number, or one parenthesised group. */
const OPERAND_PATTERN = /^(.\p{M}*|[\d.]*|\([^()]*\))$/u;

const COMBINING_ACCENTS = new Map([
  ['^', '\u0302'],
  ['~', '\u0303'],
  ['¯', '\u0304'],
  ['‾', '\u0304'],
  ['ˉ', '\u0304'],
  ['˙', '\u0307'],
  ['→', '\u20d7'],
  ['\u20d7', '\u20d7'],
]);

const DOUBLE_STRUCK_LETTERS = new Map([
  ['C', 'ℂ'],
  ['E', '𝔼'],
  ['N', 'ℕ'],
  ['P', 'ℙ'],
  ['Q', 'ℚ'],
  ['R', 'ℝ'],
  ['Z', 'ℤ'],
]);

function groupOperand(text: string): string {
  return OPERAND_PATTERN.test(text) ? text : `(${text})`;
}

function formatScripts(subscript = '', superscript = ''): string {
  return formatScript(subscript, 'sub') + formatScript(superscript, 'super');
}

/** `parts` are the base, pairs of scripts after it, `mprescripts`, and pairs of scripts before it. */
function formatMultiscripts(element: Element, parts: string[]): string {
  const formatPairs = (scripts: string[]): string =>
    scripts.map((text, index) => formatScript(text, index % 2 ? 'super' : 'sub')).join('');
  const dividerIndex = [...element.children].findIndex((child) => child.matches('mprescripts'));
  const endIndex = dividerIndex < 0 ? parts.length : dividerIndex;
  return formatPairs(parts.slice(endIndex + 1)) + parts[0] + formatPairs(parts.slice(1, endIndex));
}

/** MathML collapses and trims ASCII whitespace, and keeps no-break spaces. */
export function readMathText(element: Element): string {
  return element.textContent.replace(/[ \t\n]+/g, ' ').replace(/^ | $/g, '');
}

function readLeaf(element: Element): string {
  const text = readMathText(element);
  const isDoubleStruck = element.getAttribute('mathvariant') === 'double-struck';
  return (isDoubleStruck && DOUBLE_STRUCK_LETTERS.get(text)) || text;
}

/** Writes presentation MathML on one line, adding parentheses where the layout did the grouping. */
function linearizeMathMl(element: Element): string {
  const parts = [...element.children].map(linearizeMathMl);
  const [first = '', second = '', third = ''] = parts.map((part) => part.trim());
  switch (element.localName) {
    case 'semantics':
    case 'maction':
      return first;
    case 'mphantom':
    case 'annotation':
    case 'annotation-xml':
      return '';
    case 'mspace':
      return ' ';
    case 'msub':
    case 'munder':
    case 'msubsup':
    case 'munderover':
      return first + formatScripts(second, third);
    case 'msup':
      // TeX writes the degree sign as a raised ring operator.
      return first + (second === '∘' ? '°' : formatScripts('', second));
    case 'mover':
      return groupOperand(first) + (COMBINING_ACCENTS.get(second) ?? formatScripts('', second));
    case 'mmultiscripts':
      return formatMultiscripts(element, parts);
    case 'mfrac':
      // A fraction without a bar is a binomial coefficient.
      return parseFloat(element.getAttribute('linethickness') ?? '') === 0
        ? `${first}¦${second}`
        : `(${groupOperand(first)}/${groupOperand(second)})`;
    case 'msqrt':
      return `√(${parts.join('')})`;
    case 'mroot':
      return `(${formatScripts('', second)}√${groupOperand(first)})`;
    case 'mfenced':
      return `${element.getAttribute('open') ?? '('}${parts.join(',')}${element.getAttribute('close') ?? ')'}`;
    case 'mtable':
      return parts.join('; ');
    case 'mtr':
      return parts.join(' ');
    default:
      return parts.length ? parts.join('') : readLeaf(element);
  }
}

/** Returns the formula that `element` draws, from its MathML or else its TeX source. */
export function readFormula(element: Element): string | undefined {
  const math = element.matches('math') ? element : element.querySelector('math');
  if (math) {
    return linearizeMathMl(math)
      .replace(/\u2061(?=[([_^])|[\u200b\u2062-\u2064]/g, '')
      .replace(/[\s\u2061]+/g, ' ')
      .trim();
  }
  const sibling = element.nextElementSibling;
  const source = sibling?.matches('script[type^="math/tex"]')
    ? sibling.textContent
    : (element.querySelector('[data-latex]')?.getAttribute('data-latex') ??
      element.querySelector('img')?.alt);
  return source?.trim();
}
