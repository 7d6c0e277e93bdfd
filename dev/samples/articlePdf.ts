import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { SAMPLE_PAGES } from './catalog';

const AUTHOR = 'Velmouth Institute of Transport';
const FOOTER = 'A fictional sample. Its places, organisations and figures are invented.';

/** Each section fills one page. */
const SECTIONS = [
  {
    heading: SAMPLE_PAGES.pdf.title,
    paragraphs: [
      'Emissions at berth fell by 23 percent in the six years after the levy began. Cargo volumes did not move to neighbouring ports. Most of the reduction came from ferries that switched to shore power.',
      'A ship at berth keeps its auxiliary engines running for light, heat and refrigeration. In a small port those engines stand a few streets from homes and schools. Velmouth began to charge for them in 2020, and promised to spend the revenue on the quays.',
    ],
  },
  {
    heading: 'Method and results',
    paragraphs: [
      'We matched 31,000 port calls to fuel delivery notes, and compared Velmouth with five ports on the same coast that charged nothing.',
      'Vessels that called at least twice a week recovered the cost of a shore connection within three years. Occasional visitors paid the levy and changed nothing.',
    ],
  },
  {
    heading: 'Discussion',
    paragraphs: [
      'A price changes behaviour only where there is something else to buy. Ports that are considering a levy should build the connections first and announce the rate years ahead.',
    ],
  },
];

export function createSamplePdf(): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { Title: SAMPLE_PAGES.pdf.title, Author: AUTHOR },
  });
  for (const { heading, paragraphs } of SECTIONS) {
    pdf.addPage({ size: 'A5', margin: 44 });
    pdf.outline.addItem(heading);
    pdf.font('Helvetica', 9).text(`Journal of Imaginary Economics 14(3) · ${AUTHOR}`).moveDown(2);
    pdf.font('Times-Bold', 18).text(heading).moveDown();
    pdf.font('Times-Roman', 13);
    for (const paragraph of paragraphs) pdf.text(paragraph, { lineGap: 3 }).moveDown();
    pdf.font('Helvetica', 9).moveDown().text(FOOTER);
  }
  pdf.end();
  return buffer(pdf);
}
