import { describeQuotes } from './quoteCases';

const HIDING_STYLES = [
  'display:none',
  'visibility:hidden',
  'opacity:0',
  'font-size:0',
  'position:absolute;width:1px;height:1px;overflow:hidden',
  'position:absolute;clip:rect(0,0,0,0)',
  'position:absolute;clip-path:inset(50%)',
  'position:absolute;left:-9999px',
  '-webkit-user-select:none',
];

describeQuotes(
  'text is left out under',
  HIDING_STYLES.map((style) => [style, `It is <span style="${style}">not </span>so`, 'It is so']),
);

describeQuotes('a quote leaves out', [
  ['soft hyphens and zero-width spaces', 'in&shy;ter&#8203;na&#xfeff;tional', 'international'],
  ['styles and scripts', 'a<style>b{}</style><script>1</script><noscript>x</noscript>b', 'ab'],
  ['fallback content', 'See <canvas>no canvas</canvas> here', 'See here'],
  ['a closed details element', 'a<details><summary>More</summary>x</details>b', 'a\nMore\nb'],
  ['an icon ligature', 'Go <i style="font-family:Material Icons">open_in_new</i> on', 'Go on'],
  ['the description of a picture', 'A <img alt="chart"> B', 'A B'],
]);

describeQuotes('a quote keeps', [
  ['the case as written', '<p style="text-transform:uppercase">Straße</p>', 'Straße'],
  [
    'visible text inside hidden text',
    'a <span style="visibility:hidden">x <b style="visibility:visible">b</b></span> c',
    'a b c',
  ],
  ['text hidden only from screen readers', 'a <span aria-hidden="true">b</span> c', 'a b c'],
  ['an emoji drawn as an image', 'Good <img class="emoji" alt="👍"> work', 'Good 👍 work'],
  ['the marks of a q element', 'She said <q>no</q>.', 'She said “no”.'],
  ['only the selected mark of a q element', '⟦She said <q>no⟧ doubt</q>.', 'She said “no'],
  ['deleted text apart', 'Pay <del>10</del><ins>20</ins>', 'Pay 1\u03360\u033620'],
]);
