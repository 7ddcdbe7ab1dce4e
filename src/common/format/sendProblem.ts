import type { SendProblem } from '../model/sendProblem';
import { strings } from '../strings';
import { translatedFailure, translatedFault, translatedRefusal } from './translate';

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
    case 'pdfRefused':
      return strings().pdfs.problems[problem.fault](problem.name);
    case 'quota':
      return words.quota(problem.detail);
    case 'refused': {
      const refused = words.refused(problem.status);
      return problem.detail ? `${refused} ${translatedRefusal(problem.detail)}` : refused;
    }
    case 'invalidFields':
      return words.invalidFields(problem.faults.map(translatedFault).join(' '));
    case 'storedText':
      return translatedFailure(problem.text);
    default:
      return words[problem.code];
  }
}
