// Each tour visits a group of screens and states, and calls `inspectScreen` in each of them.
import { importCaptures } from '../library/support';
import { ARTICLE_QUOTES, SAMPLE_PAGES, type AppDriver } from '../support';

const LONG_NAME = 'Interoperability obligations for transboundary water markets';
const CAPTURES = [
  {
    quote: 'The levy applies to every vessel at berth. '.repeat(116),
    annotation: 'Compare with the 2019 wording.',
  },
  {
    quote: 'تُفرض الرسوم على كل سفينة ترسو في الميناء (المادة 12).',
    type: 'question',
    pageTitle: 'رسوم الموانئ',
    pageUrl: 'https://example.org/ar',
  },
  {
    quote: '新的碳税方案将于明年实施。',
    type: 'source_fact',
    pdfPage: { number: 1, label: '212' },
    isTyped: true,
  },
  {
    quote: 'Request the minutes.',
    type: 'action',
    pageTitle: `${LONG_NAME}: ${LONG_NAME}`,
    pageUrl: `https://example.org/${'x'.repeat(200)}`,
  },
];

type Inspect = (name: string) => Promise<void>;

/** On a phone, returns from a full-screen view to the Browser. A pane needs no closing. */
async function closeView(app: AppDriver) {
  if (app.page.viewportSize().width < 768) await app.getButton('Go back').click();
}

async function visitEmptyStates(app: AppDriver, inspectScreen: Inspect) {
  await app.getText('No workspaces yet').waitFor();
  await inspectScreen('workspaces-empty');
  await app.getButton('Create').click();
  await app.getButton('Save').click();
  await app.getText('Name required').waitFor();
  await inspectScreen('name-sheet');
  await app.getButton('Cancel').click();
  await app.createWorkspace(LONG_NAME);
  await inspectScreen('browser-blank');
  for (const [button, message] of [
    [/^Captures/, 'No captures yet'],
    ['Trail', 'No pages yet'],
    ['Digest', 'Nothing to export yet.'],
  ] as const) {
    await app.getButton(button).click();
    await app.getText(message).waitFor();
    await inspectScreen(message);
    await closeView(app);
  }
  await app.setOffline(true);
  await app.submitAddress('example.org');
  await app.getButton('Retry').waitFor();
  await inspectScreen('browser-offline');
}

async function visitWorkspacesAndSettings(app: AppDriver, inspectScreen: Inspect) {
  await importCaptures(app, CAPTURES, LONG_NAME);
  await app.getText(LONG_NAME).waitFor();
  await inspectScreen('workspaces');
  await app.getButton(`Options for ${LONG_NAME}`).click();
  await app.page.getByRole('dialog').waitFor();
  await inspectScreen('workspace-menu');
  await app.getButton('Delete').click();
  await app.page.getByRole('dialog', { name: /^Delete/ }).waitFor();
  await inspectScreen('workspace-delete');
  await app.getButton('Cancel').click();
  await app.page.getByRole('textbox', { name: 'Search all captures' }).fill('the');
  await app.page.getByTestId('search-match').first().waitFor();
  await inspectScreen('search');
  await app.getButton('Settings').click();
  await inspectScreen('settings');
  await app.getButton(/^Back up/).click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Share' }).waitFor();
  await inspectScreen('backup');
  await app.page.keyboard.press('Escape');
  await app.getButton(/^Import/).click();
  await inspectScreen('import');
  await app.getButton('Go back').click();
  await app.getButton('Privacy').click();
  await inspectScreen('privacy');
}

async function visitLibrary(app: AppDriver, inspectScreen: Inspect) {
  await importCaptures(app, CAPTURES, LONG_NAME);
  await app.getText(LONG_NAME).click();
  await app.getButton('Trail').click();
  await app.getText(/visits$/).waitFor();
  await inspectScreen('trail');
  await closeView(app);
  await app.getButton('Digest').click();
  await app.getText(/^Generated/).waitFor();
  await inspectScreen('digest');
  await app.getButton('Digest options').click();
  await app.page.getByRole('dialog').waitFor();
  await inspectScreen('digest-options');
  await app.getButton('Done').click();
  await closeView(app);
  await app.getButton(/^Captures/).click();
  await app.getText(CAPTURES[3].quote).waitFor();
  await inspectScreen('captures');
  await app.getButton('Select').click();
  await app.getText(CAPTURES[3].quote).click();
  await inspectScreen('captures-selection');
  await app.getButton('Cancel').click();
  await app.getText(CAPTURES[1].quote).click();
  await app.getButton('Copy quote').waitFor();
  await inspectScreen('capture-detail');
  await app.getButton('Go back').click();
  await app.getButton('Sources').click();
  await app.page.getByRole('button', { name: 'Levy study' }).waitFor();
  await inspectScreen('sources');
  await app.page.getByRole('button', { name: 'Levy study' }).click();
  await app.page.getByRole('textbox', { name: 'DOI' }).waitFor();
  await inspectScreen('source-editor');
}

async function visitDocuments(app: AppDriver, inspectScreen: Inspect) {
  await app.createWorkspace('Ports');
  await app.openAddress(SAMPLE_PAGES.pdf.url);
  await app.view.waitForText(ARTICLE_QUOTES[1]);
  await inspectScreen('pdf');
  await app.openAddress(SAMPLE_PAGES.article.url);
  await app.view.waitForText('Abstract');
  await app.view.selectText(ARTICLE_QUOTES[0]);
  await app.getButton('Capture Quote').click();
  await app.page.getByRole('dialog').waitFor();
  await inspectScreen('capture-sheet');
  await app.getButton('Save').click();
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.getText('Captured as Insight').waitFor({ state: 'hidden' });
  await inspectScreen('browser');
  await app.addressField.click();
  await inspectScreen('address-panel');
  await app.getButton('Find in page').click();
  await app.page.getByRole('textbox', { name: 'Find in page' }).fill('levy');
  await app.getText(/^\d+ of \d+$/).waitFor();
  await inspectScreen('find');
  await app.getButton('Close find').click();
  await app.getButton('Reading mode').click();
  await inspectScreen('reading-mode');
  await app.getButton('Exit reading mode').click();
  await app.getButton(/^Captures/).click();
  await app.getText(ARTICLE_QUOTES[0]).click();
  await app.getButton(/^Saved copy from/).click();
  await app.view.waitForText(ARTICLE_QUOTES[0]);
  await inspectScreen('saved-copy');
}

export const TOURS = {
  'empty states': visitEmptyStates,
  'Workspaces and Settings': visitWorkspacesAndSettings,
  'lists and details': visitLibrary,
  documents: visitDocuments,
};
