import sharp from 'sharp';
import { serveJobs } from '../utils/serveJobs';

/** Twice the size at which the list shows it. */
const THUMBNAIL = { width: 96, height: 128, position: 'top' };

sharp.cache(false);

serveJobs(__filename, (jpeg) =>
  sharp(jpeg, { failOn: 'none' })
    .autoOrient()
    .resize(THUMBNAIL)
    .jpeg()
    .toBuffer()
    .catch(() => null),
);
