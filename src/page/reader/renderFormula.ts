import { readFormula } from '../selection/formulas';
import { MATHML_ATTRIBUTE_NAMES } from './sanitizeCopy';

const MATHML_NAMESPACE = 'http://www.w3.org/1998/Math/MathML';

function copyMathElement(source: Element, output: Document): Element {
  const element = output.createElementNS(MATHML_NAMESPACE, source.localName);
  for (const name of source.getAttributeNames()) {
    if (MATHML_ATTRIBUTE_NAMES.has(name))
      element.setAttribute(name, source.getAttribute(name) ?? '');
  }
  if (!source.firstElementChild) element.textContent = source.textContent;
  for (let child = source.firstElementChild; child; child = child.nextElementSibling) {
    if (!child.localName.startsWith('annotation')) element.append(copyMathElement(child, output));
  }
  return element;
}

/**
 * Returns the formula that `source` draws as MathML, which needs no font or style sheet of the
 * page's, or else as its TeX source.
 */
export function renderFormula(source: Element, output: Document): Node {
  const math = source.localName === 'math' ? source : source.querySelector('math');
  return math
    ? copyMathElement(math, output)
    : output.createTextNode(readFormula(source) ?? source.textContent);
}
