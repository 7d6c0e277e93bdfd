import type { Author } from '../../protocol/citationMetadata';
import {
  parseAuthorList,
  parseAuthorName,
  splitAuthorNames,
} from '../../protocol/citations/parseAuthors';
import { parseDate } from '../../protocol/citations/parseDate';
import { parseDoi } from '../../protocol/citations/parseDoi';
import { filterCurrentGroups, isInDocumentTitle } from './currentPage';
import { cleanValue, formatPageRange, parseFirst, type TagGroup } from './tagGroup';

type JsonNode = Record<string, unknown>;
type NodeIndex = Map<unknown, JsonNode>;

const WORK_TYPE_PATTERN =
  /(?:Article|(?<!Job)Posting|Report|Book|Chapter|Thesis|Dataset|Legislation)$/;

/** An article is part of an issue, which is part of a volume, which is part of a periodical. */
const MAX_CONTAINER_DEPTH = 3;

function isNode(value: unknown): value is JsonNode {
  return typeof value === 'object' && value !== null;
}

function hasType(node: JsonNode, pattern: RegExp): boolean {
  return [node['@type']].flat().some((type) => typeof type === 'string' && pattern.test(type));
}

/** Returns the nodes that a property holds, with `@id` references resolved. */
function listNodes(value: unknown, index?: NodeIndex): JsonNode[] {
  return [value]
    .flat()
    .filter(isNode)
    .map((node) => ({ ...index?.get(node['@id']), ...node }));
}

function listTexts(value: unknown): string[] {
  return [value]
    .flat()
    .map((item) => (isNode(item) ? (item['@value'] ?? item.value) : item))
    .filter((item) => typeof item === 'string' || typeof item === 'number')
    .map((item) => cleanValue(String(item)))
    .filter(Boolean);
}

function getText(...values: unknown[]): string {
  return values.flatMap(listTexts)[0] ?? '';
}

function parseScript(script: Element): unknown {
  try {
    // Templates often add a CDATA wrapper, or leave line breaks in strings unescaped.
    return JSON.parse(
      script.textContent.replace(/[\n\r\t]|(?:\/\/ ?)?(?:<!\[CDATA\[|\]\]>)/g, ' '),
    );
  } catch {
    return null;
  }
}

/** Nested nodes, such as those under `citation`, describe other works and are not listed. */
function listTopLevelNodes(): JsonNode[] {
  return [...document.querySelectorAll('script[type="application/ld+json"]')]
    .flatMap((script) => listNodes(parseScript(script)))
    .flatMap((node) => [node, ...listNodes(node['@graph'])])
    .flatMap((node) => [node, ...listNodes(node.mainEntity)]);
}

function readAuthors(value: unknown, index: NodeIndex): Author[] {
  return [value].flat().flatMap((item): Author[] => {
    const [node] = listNodes(item, index);
    if (!node) return parseAuthorList(getText(item));
    const family = getText(node.familyName);
    if (family) return [{ kind: 'person', family, given: getText(node.givenName) }];
    const name = getText(node.name);
    if (hasType(node, /Person$/)) return splitAuthorNames(name).map(parseAuthorName);
    return name && node['@type'] ? [{ kind: 'literal', name }] : parseAuthorList(name);
  });
}

function listContainers(node: JsonNode, index: NodeIndex, depth = 0): JsonNode[] {
  const [container] = depth < MAX_CONTAINER_DEPTH ? listNodes(node.isPartOf, index) : [];
  return container ? [container, ...listContainers(container, index, depth + 1)] : [];
}

function readWork(work: JsonNode, index: NodeIndex): TagGroup {
  // Some sites put a description in `headline` and the title in `name`.
  const titles = [work.headline, work.name].flatMap(listTexts);
  const containers = listContainers(work, index);
  const [page] = listNodes(work.mainEntityOfPage);
  return {
    url: getText(work.url, work.mainEntityOfPage, page?.['@id']),
    fields: {
      title: titles.find(isInDocumentTitle) ?? titles[0],
      authors: readAuthors(work.author ?? work.creator, index),
      date: parseFirst(listTexts(work.datePublished), parseDate),
      journal: getText(containers.find((node) => hasType(node, /Periodical$/))?.name),
      publisher: getText(work.publisher, listNodes(work.publisher, index)[0]?.name),
      volume: getText(...containers.map((node) => node.volumeNumber)),
      issue: getText(...containers.map((node) => node.issueNumber)),
      pages:
        formatPageRange(getText(work.pageStart), getText(work.pageEnd)) || getText(work.pagination),
      doi: parseFirst([work.identifier, work.sameAs, work['@id']].flatMap(listTexts), parseDoi),
    },
  };
}

/** Returns the schema.org work that the page is, if there is one. */
export function readJsonLdGroup(): TagGroup | undefined {
  const nodes = listTopLevelNodes();
  const index: NodeIndex = new Map(
    nodes.filter((node) => node['@id'] && node['@type']).map((node) => [node['@id'], node]),
  );
  const groups = nodes
    .filter((node) => hasType(node, WORK_TYPE_PATTERN))
    .map((work) => readWork(work, index));
  // Several works are a list of teasers, of which at most one is this page.
  return groups.length > 1 ? filterCurrentGroups(groups)[0] : groups[0];
}
