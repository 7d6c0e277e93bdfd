import { describeQuotes } from './quoteCases';

describeQuotes('whitespace', [
  ['collapses and is trimmed', '<p>  The levy\n   <b> rose </b> fast </p>', 'The levy rose fast'],
  ['is not added inside a word', 'un<em>believ</em><wbr>able', 'unbelievable'],
  ['br is a line break', 'north<br>\n  south', 'north\nsouth'],
  ['paragraphs have a blank line', '<p>One<br></p><p>&nbsp;</p><p>Two</p>', 'One\n\nTwo'],
  ['blocks without margins have none', '<div>One</div><div>Two</div>', 'One\nTwo'],
  ['the next paragraph adds none', '<p>Zero</p><p>⟦One</p><p>⟧Two</p>', 'One'],
  [
    'pre keeps it',
    '<pre>if a:\n    <b>run</b>(1,  2)\n\nend</pre>',
    'if a:\n    run(1,  2)\n\nend',
  ],
  ['pre-line keeps line breaks', '<p style="white-space:pre-line">a   b\n  c</p>', 'a b\nc'],
  ['a no-break space is a space', '5&nbsp;kg', '5 kg'],
  ['a margin is a space', '<b style="margin-right:1em">12</b>Scope', '12 Scope'],
  ['flex items are apart', '<div style="display:flex"><b>Total</b><b>40</b></div>', 'Total 40'],
  [
    'numbers in adjacent boxes are apart',
    '<style>b{display:inline-block;width:4em}</style><b>12</b><b>40</b>',
    '12 40',
  ],
  ['a drop cap joins its word', '<p><span style="float:left">T</span>he levy</p>', 'The levy'],
]);

describeQuotes('tables', [
  [
    'cells have tabs',
    '<table><tr><th>Year<th>Rate<tr><td>2020<td>5</table>',
    'Year\tRate\n2020\t5',
  ],
  ['an empty cell keeps its column', '<table><tr><td>1<td><td>3</table>', '1\t\t3'],
  ['blocks in cells stay in the row', '<table><tr><td><p>1</p><td><p>2</p></table>', '1\t2'],
]);

describeQuotes('lists', [
  ['keep their numbers', '<p>Terms:</p><ol><li>Pay<li>Leave</ol>', 'Terms:\n\n1. Pay\n2. Leave'],
  ['keep their bullets', '<ul><li>⟦Pay<li><p>Leave⟧</p></ul>', '• Pay\n\n• Leave'],
  ['follow start and value', '<ol start="4"><li>a<li value="9">b<li>c</ol>', '4. a\n9. b\n10. c'],
  ['can be reversed', '<ol reversed><li>a<li>b</ol>', '2. a\n1. b'],
  [
    'keep letters and numerals',
    '<ol type="A"><li>Pay<ol type="i" start="4"><li>now</ol><li>Leave</ol>',
    'A. Pay\niv. now\nB. Leave',
  ],
  ['number only items that start', '<ol><li>Pay ⟦now<li>Leave⟧</ol>', 'now\n2. Leave'],
  ['add nothing within one item', '<ol><li>⟦Pay now⟧<li>Leave</ol>', 'Pay now'],
  ['add no hidden marker', '<ol style="list-style:none"><li>(a) x<li>(b) y</ol>', '(a) x\n(b) y'],
]);

describeQuotes('writing systems', [
  ['right-to-left keeps logical order', '<p dir="rtl">המס <b>עלה</b> ב-5%</p>', 'המס עלה ב-5%'],
  ['joiners are kept', '<p dir="rtl">می\u200cخواهم</p>', 'می\u200cخواهم'],
  ['a source newline in CJK is no space', '水政策。\n  <b>很</b>\n重要', '水政策。很重要'],
  ['a typed space in CJK is kept', '第一章 总则', '第一章 总则'],
  ['a source newline in Korean is a space', '물\n정책', '물 정책'],
  ['ruby has no readings', '<ruby>漢<rp>(</rp><rt>かん</rt>字<rt>じ</rt></ruby>です', '漢字です'],
]);
