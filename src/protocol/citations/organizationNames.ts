/** Words that occur in the names of organisations and almost never in those of people. */
const ORGANIZATION_WORDS = new Set(
  `academy administration admin agence agency ag alliance analytics archive archives assembly
  associates association authority bank board bureau cabinet center centre centro chamber city
  clinic coalition collaboration collaborative collaborators collective college comité commission
  committee community company conference congress conseil consejo consortium consulting
  contributors corp corporation council county department desk directorate division editor
  editorial editors faculty federation force forum foundation fund gmbh government group hospital
  inc initiative institut institute institutes institution instituto international investigators
  journal lab laboratories laboratory labs library limited llc llp ltd magazine media ministerio
  ministry ministère museum national nations network news newsroom observatory office
  organisation organization panel parliament partners partnership plc press program programme
  project publishing redaktion research reserve school secretariat senate service services society
  staff statistics study survey systems team technologies trust union unit universidad
  universidade university università universität université`.split(/\s+/),
);

const NON_NAME_WORD_PATTERN =
  /^(?:The|U\.S\.|U\.K\.|US|UK|UN|EU) |\s(?:the|of|for|on|in|and|für)\s/;
const NON_NAME_CHARACTER_PATTERN = /[\d&@/:()]|\p{L}{2}\.\p{Ll}{2}/u;

export function isOrganizationName(name: string): boolean {
  const words = name.toLowerCase().split(/[\s,.]+/);
  return (
    words.some((word) => ORGANIZATION_WORDS.has(word)) ||
    NON_NAME_WORD_PATTERN.test(name) ||
    NON_NAME_CHARACTER_PATTERN.test(name)
  );
}
