import FoxitDingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import FoxitFixed from 'pdfjs-dist/standard_fonts/FoxitFixed.pfb';
import FoxitFixedBold from 'pdfjs-dist/standard_fonts/FoxitFixedBold.pfb';
import FoxitFixedBoldItalic from 'pdfjs-dist/standard_fonts/FoxitFixedBoldItalic.pfb';
import FoxitFixedItalic from 'pdfjs-dist/standard_fonts/FoxitFixedItalic.pfb';
import FoxitSerif from 'pdfjs-dist/standard_fonts/FoxitSerif.pfb';
import FoxitSerifBold from 'pdfjs-dist/standard_fonts/FoxitSerifBold.pfb';
import FoxitSerifBoldItalic from 'pdfjs-dist/standard_fonts/FoxitSerifBoldItalic.pfb';
import FoxitSerifItalic from 'pdfjs-dist/standard_fonts/FoxitSerifItalic.pfb';
import FoxitSymbol from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import SansBold from 'pdfjs-dist/standard_fonts/LiberationSans-Bold.ttf';
import SansBoldItalic from 'pdfjs-dist/standard_fonts/LiberationSans-BoldItalic.ttf';
import SansItalic from 'pdfjs-dist/standard_fonts/LiberationSans-Italic.ttf';
import SansRegular from 'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';

/** The fonts and scan decoders that pdf.js asks for by name. In its script, they work offline. */
export const PDF_RESOURCES: Record<string, Uint8Array | undefined> = {
  'FoxitDingbats.pfb': FoxitDingbats,
  'FoxitFixed.pfb': FoxitFixed,
  'FoxitFixedBold.pfb': FoxitFixedBold,
  'FoxitFixedBoldItalic.pfb': FoxitFixedBoldItalic,
  'FoxitFixedItalic.pfb': FoxitFixedItalic,
  'FoxitSerif.pfb': FoxitSerif,
  'FoxitSerifBold.pfb': FoxitSerifBold,
  'FoxitSerifBoldItalic.pfb': FoxitSerifBoldItalic,
  'FoxitSerifItalic.pfb': FoxitSerifItalic,
  'FoxitSymbol.pfb': FoxitSymbol,
  'LiberationSans-Bold.ttf': SansBold,
  'LiberationSans-BoldItalic.ttf': SansBoldItalic,
  'LiberationSans-Italic.ttf': SansItalic,
  'LiberationSans-Regular.ttf': SansRegular,
  'jbig2.wasm': jbig2,
  'openjpeg.wasm': openjpeg,
};
