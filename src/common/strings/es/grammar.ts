/** `count(2, 'página')` is "2 páginas". */
export function count(amount: number, one: string, many = `${one}s`): string {
  return `${amount.toLocaleString('es-US')} ${amount === 1 ? one : many}`;
}

export function unsentItems(amount: number): string {
  return count(amount, 'pendiente');
}

/** "a la 1:05", but "a las 2:41". */
export function at(time: string): string {
  return /^0?1\D/.test(time) ? `a la ${time}` : `a las ${time}`;
}

/** "de hoy", but "del 5 ene". */
export function from(when: string): string {
  return `de ${when}`.replace(/^de el /, 'del ');
}

/** Ends a sentence, unless "p.m." already has. */
export function withFullStop(text: string): string {
  return text.endsWith('.') ? text : `${text}.`;
}
