import sharp from 'sharp';
import { serveJobs } from '../utils/serveJobs';

/** Twice the width at which the grid of job photos shows it. */
const THUMBNAIL = { width: 480, height: 640, fit: 'inside' } as const;

sharp.cache(false);

serveJobs(__filename, (jpeg) =>
  sharp(jpeg, { failOn: 'none' })
    .autoOrient()
    .resize(THUMBNAIL)
    .jpeg()
    .toBuffer()
    .catch(() => null),
);
