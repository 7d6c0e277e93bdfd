import type { Author } from '../citationMetadata';
import { isOrganizationName } from './organizationNames';

const MAX_PERSON_WORD_COUNT = 5;

const SUFFIX_PATTERN = /,? (Jr\.?|Sr\.?|II|III|IV)(?=,|$)/;
const HONORIFIC_PATTERN = /^(?:(?:Dr|Prof|Mr|Mrs|Ms)\.? )+|,? Ph\.?D\.?(?=,|$)/g;
/** `J`, `JR`, `J.R.`, `J.-P.` */
const INITIALS_PATTERN = /^(?:\p{Lu}\.?-?){1,3}$/u;
const PARTICLE_PATTERN = /^(?:\p{Ll}+|Von|De|Del|Della|Di|Du|Da|Dos|La)$/u;
const LIST_SEPARATOR_PATTERN = /,? (?:and|&) |, ?(?! ?(?:Jr|Sr|II|III|IV)\b)/;

function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function isInitials(word: string): boolean {
  return INITIALS_PATTERN.test(word);
}

/** Splits `Ludwig van Beethoven`, and MEDLINE's `Smith JR`, into family and given names. */
function splitWords(words: string[]): string[] {
  const initialsIndex = words.findIndex(isInitials);
  if (initialsIndex > 0 && words.slice(initialsIndex).every(isInitials)) {
    return [words.slice(0, initialsIndex).join(' '), words.slice(initialsIndex).join(' ')];
  }
  const particleIndex = words.findIndex((word, index) => index > 0 && PARTICLE_PATTERN.test(word));
  const familyIndex = particleIndex > 0 ? particleIndex : words.length - 1;
  return [words.slice(familyIndex).join(' '), words.slice(0, familyIndex).join(' ')];
}

function splitName(name: string): string[] {
  if (name.includes(',')) return name.split(',').map((part) => part.trim());
  const words = name.replace(/\.(?=\p{Lu}\p{Ll})/u, '. ').split(' ');
  return words.length > MAX_PERSON_WORD_COUNT ? [] : splitWords(words);
}

/** Parses one name that is expected to be a person's: `Family, Given` or `Given Family`. */
export function parseAuthorName(text: string): Author {
  const name = normalizeName(text);
  const suffix = SUFFIX_PATTERN.exec(name)?.[1];
  const bareName = name.replace(HONORIFIC_PATTERN, '').replace(SUFFIX_PATTERN, '');
  const [family, given, ...excess] = splitName(bareName);
  if (!family || !given || excess.length > 0) return { kind: 'literal', name };

  // `Press, William H.` is a person although `Press` also names organisations.
  const hasDottedInitial = /(?:^| )\p{Lu}\.$/u.test(given);
  if (isOrganizationName(name) && !hasDottedInitial) return { kind: 'literal', name };
  return { kind: 'person', family: suffix ? `${family} ${suffix}` : family, given };
}

/** False for either half of `van der Berg, Jan` or `Smith, J. R.`. */
function isFullName(name: string): boolean {
  const words = name.replace(SUFFIX_PATTERN, '').split(' ');
  return words.length > 1 && !words.every(isInitials) && !PARTICLE_PATTERN.test(words[0] ?? '');
}

/** Splits a line at commas and `and`, unless they are inside one name. */
function splitLine(line: string): string[] {
  const parts = line.replace(HONORIFIC_PATTERN, '').split(LIST_SEPARATOR_PATTERN).filter(Boolean);
  const personCount = parts.filter((part) => isFullName(part) && !isOrganizationName(part)).length;
  if (parts.some(isOrganizationName) && personCount < 2) return [line];
  if (parts.every(isFullName)) return parts;
  if (!line.includes(',') || parts.length % 2 === 1) return [line];
  // `Smith, J., Doe, A.` alternates family and given names.
  return parts.flatMap((part, index) => (index % 2 === 0 ? [`${part}, ${parts[index + 1]}`] : []));
}

/** Splits free text into single names. */
export function splitAuthorNames(text: string): string[] {
  return text
    .split(/[;\n；、，]/)
    .map((line) => normalizeName(line).replace(/^by |,? et al\.?$/gi, ''))
    .filter(Boolean)
    .flatMap(splitLine);
}

/**
 * Parses a field that can hold several names, of people or of organisations. A sole name with no
 * comma and no initial is not split, because `Carbon Brief` has the same form as `Jane Smith`.
 */
export function parseAuthorList(text: string): Author[] {
  const names = splitAuthorNames(text);
  return names.map((name) =>
    names.length > 1 || /,|(?:^| )\p{Lu}[. ]/u.test(name)
      ? parseAuthorName(name)
      : { kind: 'literal', name },
  );
}
