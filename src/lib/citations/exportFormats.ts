import { formatBibtex } from './bibtex';
import type { KeyedSource } from './citationKeys';
import { formatCslJson } from './cslJson';
import { formatRis } from './ris';

export interface ExportFormat {
  label: string;
  extension: string;
  mimeType: string;
  formatSources(sources: KeyedSource[]): string;
}

export const EXPORT_FORMATS: ExportFormat[] = [
  { label: 'BibTeX', extension: 'bib', mimeType: 'text/x-bibtex', formatSources: formatBibtex },
  {
    label: 'RIS',
    extension: 'ris',
    mimeType: 'application/x-research-info-systems',
    formatSources: formatRis,
  },
  {
    label: 'CSL-JSON',
    extension: 'json',
    mimeType: 'application/json',
    formatSources: formatCslJson,
  },
];
