export const retakes = {
  title: (document: string): string => `The office asks for a retake: ${document}`,
  note: (askedBy: string, note: string): string => `${askedBy}: “${note}”`,
  start: 'Retake',
  resume: 'Continue the retake',
  more: (count: number): string =>
    count === 1 ? '1 more request follows this one.' : `${count} more requests follow this one.`,
};
