import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Section } from '../ui/Section';

const SECTIONS = [
  {
    label: 'What Ibid collects',
    text: 'Nothing. There is no account, no server and no analytics.',
  },
  {
    label: 'What stays on this device',
    text: 'Your workspaces, captures, trail, saved copies and settings. They leave it only when you copy, export or back them up. They are left out of iCloud and Android cloud backups, so use Back up in Settings to keep a copy.',
  },
  {
    label: 'What websites see',
    text: 'Ibid contacts only the pages you load and what those pages include. Searches go to the engine you chose. A page can see which of its own passages you highlighted and in which colour, but never your annotations, your workspaces or quotes from other sites.',
  },
  {
    label: 'What is switched off',
    text: 'Third-party cookies, and the look-ups that check each address with Apple or Google. Ibid therefore gives no warning about deceptive sites.',
  },
  {
    label: 'Deleting',
    text: '“Delete all data” removes your research, exported files and cookies at once, and whatever else websites stored the next time Ibid starts. It cannot reach files you have shared or downloaded.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen title="Privacy">
      {SECTIONS.map(({ label, text }) => (
        <Section key={label} label={label}>
          <AppText>{text}</AppText>
        </Section>
      ))}
    </ScrollScreen>
  );
}
