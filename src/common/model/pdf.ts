export { isPdfFile } from '../utils/pdfFile';
