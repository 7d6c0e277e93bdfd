import { readFormula, readMathText } from '../selection/formulas';
import { escapeText, renderTag, type Attribute } from './markup';
import { MATHML_ATTRIBUTE_NAMES, MATHML_TAG_NAMES } from './sanitizeCopy';

function renderMathElement(element: Element): string {
  const { localName } = element;
  // `annotation`, the formula's TeX source, is kept because anchors include it.
  if (localName === 'annotation-xml') return '';
  const attributes = element
    .getAttributeNames()
    .filter((name) => MATHML_ATTRIBUTE_NAMES.has(name))
    .map((name): Attribute => [name, element.getAttribute(name) ?? '']);

  let content = element.firstElementChild ? '' : escapeText(readMathText(element));
  for (let child = element.firstElementChild; child; child = child.nextElementSibling) {
    content += renderMathElement(child);
  }
  return renderTag(MATHML_TAG_NAMES.has(localName) ? localName : 'mrow', attributes, content);
}

/**
 * Returns the formula that `source` draws as MathML, which needs no font or style sheet of the
 * page's, or else as its TeX source.
 */
export function renderFormula(source: Element): string {
  const math = source.localName === 'math' ? source : source.querySelector('math');
  return math ? renderMathElement(math) : escapeText(readFormula(source) ?? source.textContent);
}
