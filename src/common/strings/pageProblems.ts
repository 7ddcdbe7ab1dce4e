export const pageProblems = {
  pageLimit: 'Maximum 20 pages',
  leftOut: (count: number): string =>
    `Maximum 20 pages. ${count === 1 ? '1 picture was' : `${count} pictures were`} left out.`,
  noPages: 'Add at least 1 page',
  tooLarge: (name = 'That photo'): string => `${name} is over 5 MB. Please retake it.`,
  notPicture: (name = 'That file'): string => `${name} is not a picture that can be opened.`,
  cameraFailed: 'The camera could not take that photo. Try again.',
  editFailed: 'That page could not be changed. It is kept as it was.',
  missing: 'That page is missing from this device. Retake it.',
} as const;
