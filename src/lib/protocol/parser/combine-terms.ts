import type { Clause, Concept, GrammarRule, Term } from './terms';
import { ALERT_RULES } from './grammar/alert-rules';
import { ARM_RULES } from './grammar/arm-rules';
import { REPLY_RULES } from './grammar/reply-rules';

export const GRAMMAR_RULES = [...ARM_RULES, ...ALERT_RULES, ...REPLY_RULES];

/** Maps the left concept, and then the right concept, to the result. */
function indexRules(rules: GrammarRule[]): Map<Concept, Map<Concept, Concept>> {
  const ruleIndex = new Map<Concept, Map<Concept, Concept>>();
  for (const [leftConcepts, rightConcepts, result] of rules) {
    for (const leftConcept of leftConcepts) {
      const results = ruleIndex.get(leftConcept) ?? new Map<Concept, Concept>();
      rightConcepts.forEach(rightConcept => results.set(rightConcept, result));
      ruleIndex.set(leftConcept, results);
    }
  }
  return ruleIndex;
}

const RULE_INDEX = indexRules(GRAMMAR_RULES);

/** The result keeps the number and the zone of both terms. Those of `left` take precedence. */
function combinePair(left: Term | undefined, right: Term): Term | null {
  const concept = left && RULE_INDEX.get(left.concept)?.get(right.concept);
  return concept ? { ...right, ...left, concept } : null;
}

/** Applies the grammar from left to right, as a shift-reduce parser. Each reduction removes a term, so the time is linear. */
export function combineTerms(clause: Clause): Clause {
  const stack: Clause = [];
  for (const nextTerm of clause) {
    let term = nextTerm;
    let combinedTerm = combinePair(stack.at(-1), term);
    while (combinedTerm) {
      stack.pop();
      term = combinedTerm;
      combinedTerm = combinePair(stack.at(-1), term);
    }
    stack.push(term);
  }
  return stack;
}
