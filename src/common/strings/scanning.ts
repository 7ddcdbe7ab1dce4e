export const scanning = {
  unreadable: {
    blurred: (page: number): string => `Page ${page} is too blurred to read`,
    shaken: (page: number): string => `Page ${page} is too shaky to read`,
    dark: (page: number): string => `Page ${page} is too dark to read`,
  },
  unclearPhoto: {
    blurred: (page: number): string => `Photo ${page} is very blurred`,
    shaken: (page: number): string => `Photo ${page} is very shaky`,
    dark: (page: number): string => `Photo ${page} is very dark`,
  },
  advice: {
    blurred: 'Move back a little and let the camera focus.',
    shaken: 'Hold the phone still and take it again.',
    dark: 'Use the flash or find more light.',
  },
  unreadablePage: (page: number): string => `Page ${page}, cannot be read`,
  keepAnyway: 'Keep anyway',
  crop: 'Crop',
  cropTitle: 'Drag the corners',
  applyCrop: 'Crop to these corners',
  useOriginal: 'Use the original',
  corners: ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'],
  moveCorner: { left: 'Move left', right: 'Move right', up: 'Move up', down: 'Move down' },
  blackOut: 'Black out the number',
  blackOutBody: 'Black it out, or cover it and retake the page.',
} as const;
