import type { CitationField, Source } from '../../../../lib/models/source';
import type { CitationMetadata } from '../../../../protocol/citationMetadata';

function getDefinedFields(metadata: Partial<CitationMetadata>): CitationField[] {
  const fields = Object.keys(metadata) as CitationField[];
  return fields.filter((field) => metadata[field] !== undefined);
}

function pickFields(
  metadata: Partial<CitationMetadata>,
  fields: CitationField[],
): Partial<CitationMetadata> {
  return Object.fromEntries(fields.map((field) => [field, metadata[field]]));
}

export function applyPageMetadata(source: Source, pageMetadata: CitationMetadata): Source {
  const fields = getDefinedFields(pageMetadata).filter(
    (field) => pageMetadata[field].length > 0 && !source.editedFields.includes(field),
  );
  const metadata = { ...source.metadata, ...pickFields(pageMetadata, fields) };
  return { ...source, metadata, hasPageMetadata: true };
}

export function applyCorrections(source: Source, corrections: Partial<CitationMetadata>): Source {
  const fields = getDefinedFields(corrections);
  return {
    ...source,
    metadata: { ...source.metadata, ...pickFields(corrections, fields) },
    editedFields: [...new Set([...source.editedFields, ...fields])],
  };
}

/**
 * Combines two records of one page. For each field a correction beats page metadata, which beats a
 * bare title. Between two values of the same rank the later `updatedAt` wins, and `local` wins a tie.
 */
export function combineSources(local: Source, incoming: Source): Source {
  const [older, newer] =
    incoming.updatedAt > local.updatedAt ? [local, incoming] : [incoming, local];
  const base = older.hasPageMetadata && !newer.hasPageMetadata ? older : newer;
  return {
    ...local,
    metadata: {
      ...base.metadata,
      ...pickFields(older.metadata, older.editedFields),
      ...pickFields(newer.metadata, newer.editedFields),
    },
    hasPageMetadata: base.hasPageMetadata,
    editedFields: [...new Set([...newer.editedFields, ...older.editedFields])],
    updatedAt: newer.updatedAt,
  };
}
