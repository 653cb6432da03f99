import type { Clause, Concept, Term } from './terms';
import { hasConcept, hasSequence } from './terms';

/** A clause cannot end with one of these, so the line was wrapped: "System not⏎armed". */
const CONTINUING_CONCEPTS: Concept[] = ['negation', 'no', 'hypothetical'];

/** Alone, one of these qualifies the previous clause: "Armed, pending". */
const DEPENDENT_CONCEPTS: Concept[] = [...CONTINUING_CONCEPTS, 'none', 'off', 'question'];

function splitAtBoundaries(terms: Term[]): Clause[] {
  let clause: Clause = [];
  const clauses = [clause];
  for (const term of terms) {
    const isBoundary = term.concept === 'boundary';
    if (!isBoundary) {
      clause.push(term);
    }
    if (term.concept === 'question' || (isBoundary && !hasConcept(clause.slice(-1), CONTINUING_CONCEPTS))) {
      clause = [];
      clauses.push(clause);
    }
  }
  return clauses;
}

function isDependent(clause: Clause): boolean {
  const isDuration = clause.length === 2 && hasSequence(clause, [['number'], ['timeUnit']]);
  const isQualifier = clause.length === 1 && (hasConcept(clause, DEPENDENT_CONCEPTS) || clause[0]?.number === 0);
  return isDuration || isQualifier;
}

/** Splits at line breaks and sentence punctuation. A question mark stays in the clause that it ends. */
export function splitClauses(terms: Term[]): Clause[] {
  const clauses: Clause[] = [];
  for (const clause of splitAtBoundaries(terms)) {
    const previousClause = clauses.at(-1);
    if (previousClause && isDependent(clause)) {
      previousClause.push(...clause);
    }
    else if (clause.length > 0) {
      clauses.push(clause);
    }
  }
  return clauses;
}
