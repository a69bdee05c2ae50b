const GENERIC_TERM_WEIGHT = 0.3;

/** Words that occur in many names and addresses, and so say little about which place is meant. */
const GENERIC_TERMS = new Set(
  `airport international domestic railway train station junction terminus terminal bus stand stop
  road street cross main lane marg nagar colony layout block sector phase stage extension east west
  north south new city town centre temple beach fort palace lake falls park garden mall market hospital
  national hill hills sri the of in at to and near opposite opp behind flat floor house no plot
  building apartment apartments hotel india pradesh`.split(/\s+/),
);

export const isGenericTerm = (term: string): boolean =>
  GENERIC_TERMS.has(term) || /^\d/.test(term) || term.length === 1;

export const getTermWeight = (term: string): number =>
  isGenericTerm(term) ? GENERIC_TERM_WEIGHT : 1;
