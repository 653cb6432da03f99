import type { Clause, Concept, Term } from './terms';
import type { ParsedMessage } from '@/types/message';
import type { Output } from '@/types/panel';
import { OUTPUTS } from '@/types/panel';
import { hasConcept } from './terms';

type OutputReport = { output: Output | 'unnamed'; isOn: boolean };

const OUTPUT_REPORTS: Partial<Record<Concept, OutputReport>> = {
  relayOn: { output: 'unnamed', isOn: true },
  relayOff: { output: 'unnamed', isOn: false },
  relay1On: { output: 'relay1', isOn: true },
  relay1Off: { output: 'relay1', isOn: false },
  rfidOn: { output: 'rfidSwitch', isOn: true },
  rfidOff: { output: 'rfidSwitch', isOn: false },
};

const VOIDING_CONCEPTS: Concept[] = ['negation', 'hypothetical', 'question', 'setting', 'timer', 'cancelled'];

function readReport(term: Term): OutputReport | undefined {
  const report = OUTPUT_REPORTS[term.concept];
  if (report?.output !== 'unnamed' || term.number === undefined) {
    return report;
  }
  const output = OUTPUTS.find(candidate => candidate === `relay${term.number}`);
  return output && { output, isOn: report.isOn };
}

/** An output that is reported both on and off has no state. */
export function readOutputs(clauses: Clause[]): Pick<ParsedMessage, 'outputs' | 'unnamedOutputState'> {
  const reports = clauses.filter(clause => !hasConcept(clause, VOIDING_CONCEPTS)).flat().flatMap(term => readReport(term) ?? []);

  function findState(output: OutputReport['output']): boolean | null {
    const [state = null, conflictingState] = new Set(reports.filter(report => report.output === output).map(report => report.isOn));
    return conflictingState === undefined ? state : null;
  }

  const outputEntries = OUTPUTS.map(output => [output, findState(output)]).filter(([, state]) => state !== null);
  return { outputs: Object.fromEntries(outputEntries), unnamedOutputState: findState('unnamed') };
}
