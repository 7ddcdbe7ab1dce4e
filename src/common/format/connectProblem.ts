import type { ConnectProblem } from '../session/connectProblem';
import { strings } from '../strings';
import type { TitleAndAdvice } from '../strings/problems';

export function connectProblemText(problem: ConnectProblem): TitleAndAdvice {
  const words = strings().connectProblems;
  switch (problem.code) {
    case 'otherOrigin':
      return words.otherOrigin(problem.homeServer);
    case 'tooManyTries':
      return words.tooManyTries(problem.waitMs);
    case 'wrongOffline':
      return words.wrongOffline(problem.triesLeft);
    default:
      return words[problem.code];
  }
}
