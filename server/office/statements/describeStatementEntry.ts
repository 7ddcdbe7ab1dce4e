import { formatAmount } from '../../utils/formatAmount';
import type { StatementEvent, UntieCause } from './statementEvents';

const UNTIE_WORDS: Record<UntieCause, string> = {
  clerk: 'undid the tie to the card charge',
  void: 'untied it from the card charge, since it is void',
  correction: 'untied it from the card charge, since its values changed',
  missing: 'untied it from the card charge, since the server no longer had it',
  removal: 'untied it from the card charge, whose statement was removed',
};

/** In words that follow the name of who did it. */
export function describeStatementEntry(event: StatementEvent): string {
  switch (event.type) {
    case 'addStatement':
    case 'addCharges':
      return `imported statement ${event.statement}`;
    case 'removeCharges':
    case 'removeStatement':
      return `removed statement ${event.statement}`;
    case 'nameHolders':
      return 'said whose card it is';
    case 'tie': {
      const { description, cents, day } = event.charge;
      return `tied it to the card charge ${description}, ${formatAmount(cents)}, ${day}`;
    }
    case 'untie':
      return UNTIE_WORDS[event.cause];
    case 'refuseTie':
      return 'refused it for a card charge';
    case 'explainCharge':
      return `explained it: “${event.reason}”`;
    case 'reopenCharge':
      return 'took the explanation back';
  }
}
