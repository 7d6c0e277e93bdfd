import { describeQuotes } from './quoteCases';

const CLIPPED = 'position:absolute;clip:rect(1px,1px,1px,1px)';
const ENERGY_MATHML = `<math><semantics>
  <mrow><mi>E</mi><mo>=</mo><mi>m</mi><msup><mi>c</mi><mn>2</mn></msup></mrow>
  <annotation encoding="application/x-tex">E=mc^2</annotation></semantics></math>`;

function renderKatex(drawing: string) {
  return (
    `<span class="katex"><span style="${CLIPPED}">${ENERGY_MATHML}</span>` +
    `<span aria-hidden="true">${drawing}</span></span>`
  );
}

describeQuotes('superscripts and subscripts', [
  ['become Unicode forms', '10<sup>6</sup> t of CO<sub>2</sub>', '10⁶ t of CO₂'],
  ['keep any minus sign', '10<sup>-3</sup> s<sup>−1</sup> m<sup>–2</sup>', '10⁻³ s⁻¹ m⁻²'],
  ['use ^ and _ without a form', '10<sup>4.5</sup> V<sub>GS</sub>', '10^(4.5) V_(GS)'],
  ['nest', 'e<sup>x<sup>2</sup></sup>', 'e^(x²)'],
  ['can lead a word', 'dated by <sup>14</sup>C', 'dated by ¹⁴C'],
  ['keep a space written inside them', 'CO<sub>2 </sub>rose', 'CO₂ rose'],
  ['can be partly selected', '⟦10<sup>1⟧2</sup>', '10¹'],
  ['inside a link are not note markers', '<a href="#area">5 km<sup>2</sup></a>', '5 km²'],
  ['come from vertical-align: super', '10<span style="vertical-align:super">6</span>', '10⁶'],
  ['come from vertical-align: sub', 'H<span style="vertical-align:sub">2</span>O', 'H₂O'],
  ['come from a length', '10<span style="vertical-align:5px;font-size:70%">6</span>', '10⁶'],
  ['come from an offset', '10<i style="position:relative;top:-3pt;font-size:7pt">6</i>', '10⁶'],
  ['do not come from size alone', '10<small>6</small>', '106'],
  ['leave symbols as they are', 'Acme<sup>®</sup> 0.4<sup>**</sup>', 'Acme® 0.4**'],
]);

describeQuotes('note markers', [
  ['stay on the line', 'Cells grew<sup><a>\n    7</a></sup> fast', 'Cells grew[7] fast'],
  ['are not exponents', 'in 2010<a href="#n3"><sup>3</sup></a>.', 'in 2010[3].'],
  ['keep their own brackets', 'fell.<sup><a href="#n">[24]</a></sup>', 'fell.[24]'],
  ['can be a list', 'rose<sup><a href="#a">1</a>,<a href="#b">4</a></sup>', 'rose[1,4]'],
]);

describeQuotes('formulas', [
  ['KaTeX gives one copy', `So ${renderKatex('E=mc2')} holds`, 'So E=mc² holds'],
  ['a partly selected one is whole', `So ${renderKatex('E=⟦mc⟧2')} holds`, 'E=mc²'],
  ['an adjacent one is left out', `⟦So ${renderKatex('⟧E=mc2')} holds`, 'So'],
  [
    'MathJax gives one copy',
    `So <mjx-container><mjx-math><mjx-c></mjx-c></mjx-math><mjx-assistive-mml style="${CLIPPED}">` +
      `${ENERGY_MATHML}</mjx-assistive-mml></mjx-container> holds`,
    'So E=mc² holds',
  ],
  [
    'MathJax without MathML gives its TeX',
    'So <span class="MathJax">x2</span><script type="math/tex">x^2</script> holds',
    'So x^2 holds',
  ],
  [
    'a MediaWiki image gives its MathML',
    `So <span class="mwe-math-element"><span hidden>${ENERGY_MATHML}</span><img alt="x"></span> holds`,
    'So E=mc² holds',
  ],
  [
    'an unknown renderer gives its drawing',
    `So <span style="${CLIPPED}">${ENERGY_MATHML}</span><span>E=mc<sup>2</sup></span> holds`,
    'So E=mc² holds',
  ],
  [
    'one without any text leaves a placeholder',
    'So <mjx-container><svg></svg></mjx-container> holds',
    'So [formula] holds',
  ],
  [
    'a fraction does not join the number before it',
    'Add <math><mn>2</mn><mfrac><mn>1</mn><mn>2</mn></mfrac></math> cups',
    'Add 2(1/2) cups',
  ],
  [
    'compound operands are grouped',
    `So <math><mfrac><mrow><mi>a</mi><mo>+</mo><mi>b</mi></mrow>
      <mrow><mn>2</mn><msqrt><mi>n</mi></msqrt></mrow></mfrac></math> holds`,
    'So ((a+b)/(2√(n))) holds',
  ],
  [
    'the index of a root is not an exponent',
    'So <math><mn>2</mn><mroot><mn>8</mn><mn>3</mn></mroot></math> holds',
    'So 2(³√8) holds',
  ],
  [
    'a raised ring is a degree sign',
    'At <math><msup><mn>30</mn><mo>∘</mo></msup></math> N',
    'At 30° N',
  ],
  [
    'a number set keeps its letter',
    'In <math><mi mathvariant="double-struck">R</mi></math> only',
    'In ℝ only',
  ],
  [
    'an accent stays on its letter',
    'The mean <math><mover><mi>x</mi><mo>¯</mo></mover></math> fell',
    'The mean x\u0304 fell',
  ],
  [
    'a label that names an Object property is not an accent',
    'So <math><mover><mo>→</mo><mtext>valueOf</mtext></mover></math> holds',
    'So →ᵛᵃˡᵘᵉᴼᶠ holds',
  ],
  [
    'prescripts precede their base',
    'By <math><mmultiscripts><mi>C</mi><mprescripts/><none/><mn>14</mn></mmultiscripts></math> age',
    'By ¹⁴C age',
  ],
]);
