import type { SendProblem } from '../model/sendProblem';
import { strings } from '../strings';
import { fieldErrorText } from './fieldError';
import { fieldLabel, findEntry } from './translate';

type Fault = Extract<SendProblem, { code: 'invalidFields' }>['faults'][number];

/** Faults of these come under a name of the protocol, which means nothing to the user. */
const NOT_FIELDS = ['serverTypeId', 'routeQueueId', 'corrects', 'uploadedRefs', 'keptPages'];

function describeFault({ error, fault, ...field }: Fault): string {
  const text = error ? fieldErrorText(error) : strings().serverDetail(fault);
  return NOT_FIELDS.includes(field.label) ? `${text}.` : `${fieldLabel(field)}: ${text}.`;
}

/** `pdfName` is given for a document that is an imported PDF, which has no page to retake. */
export function sendProblemText(problem: SendProblem, pdfName?: string): string {
  const words = strings().sendProblems;
  if (pdfName && (problem.code === 'damagedPage' || problem.code === 'cardNumber'))
    return strings().pdfs.problems[problem.code](pdfName);
  switch (problem.code) {
    case 'gateway':
    case 'serverError':
      return words[problem.code](problem.status);
    case 'damagedPage':
      return strings().status.damagedPage(problem.page);
    case 'cardNumber':
      return words.cardNumber(problem.page);
    case 'separatePapers':
      return strings().stack.notSent(problem.count);
    case 'pdfRefused':
      return strings().pdfs.problems[problem.fault](problem.name);
    case 'quota':
      return words.quota(problem.detail);
    case 'refused': {
      const { status, reason, detail } = problem;
      const why =
        findEntry(strings().refusals, reason) ?? (detail && strings().serverDetail(detail));
      return why ? `${words.refused(status)} ${why}` : words.refused(status);
    }
    case 'invalidFields':
      return words.invalidFields(problem.faults.map(describeFault).join(' '));
    case 'storedText':
      return strings().storedFailure(problem.text);
    default:
      return words[problem.code];
  }
}
