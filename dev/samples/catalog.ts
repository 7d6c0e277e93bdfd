export interface SamplePage {
  url: string;
  title: string;
  description: string;
}

/** The entry points of the sample sites. */
export const SAMPLE_PAGES = {
  article: {
    url: 'https://journal.test/articles/harbour-levy',
    title: 'Carbon levies in small ports',
    description: 'A journal article with citation tags',
  },
  pdf: {
    url: 'https://journal.test/articles/harbour-levy.pdf',
    title: 'Carbon levies in small ports: six years of evidence from Velmouth',
    description: 'The article as a PDF with an outline',
  },
  redirect: {
    url: 'https://journal.test/latest',
    title: 'Latest article',
    description: 'A redirect to the article',
  },
  policy: {
    url: 'https://policy.test/',
    title: 'The harbour levy',
    description: 'A policy site with in-page routes',
  },
  dark: {
    url: 'https://policy.test/night-berths',
    title: 'Night berths',
    description: 'A dark page',
  },
  slow: {
    url: 'https://policy.test/statistics',
    title: 'Harbour statistics',
    description: 'A page that takes 20 seconds to finish loading',
  },
  patent: {
    url: 'https://patents.test/',
    title: 'OC 4,417,902: Tide-following shore power cable',
    description: 'A patent viewer with a same-origin frame',
  },
  login: {
    url: 'https://library.test/minutes',
    title: 'Minutes of the Harbour Committee',
    description: 'A page and a PDF behind a login (reader / sample)',
  },
} satisfies Record<string, SamplePage>;
