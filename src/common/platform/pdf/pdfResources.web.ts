// The fonts and scan decoders that pdf.js asks for by name. In its script, they work offline.
export { default as 'FoxitDingbats.pfb' } from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
export { default as 'FoxitFixed.pfb' } from 'pdfjs-dist/standard_fonts/FoxitFixed.pfb';
export { default as 'FoxitFixedBold.pfb' } from 'pdfjs-dist/standard_fonts/FoxitFixedBold.pfb';
export { default as 'FoxitFixedBoldItalic.pfb' } from 'pdfjs-dist/standard_fonts/FoxitFixedBoldItalic.pfb';
export { default as 'FoxitFixedItalic.pfb' } from 'pdfjs-dist/standard_fonts/FoxitFixedItalic.pfb';
export { default as 'FoxitSerif.pfb' } from 'pdfjs-dist/standard_fonts/FoxitSerif.pfb';
export { default as 'FoxitSerifBold.pfb' } from 'pdfjs-dist/standard_fonts/FoxitSerifBold.pfb';
export { default as 'FoxitSerifBoldItalic.pfb' } from 'pdfjs-dist/standard_fonts/FoxitSerifBoldItalic.pfb';
export { default as 'FoxitSerifItalic.pfb' } from 'pdfjs-dist/standard_fonts/FoxitSerifItalic.pfb';
export { default as 'FoxitSymbol.pfb' } from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
export { default as 'LiberationSans-Bold.ttf' } from 'pdfjs-dist/standard_fonts/LiberationSans-Bold.ttf';
export { default as 'LiberationSans-BoldItalic.ttf' } from 'pdfjs-dist/standard_fonts/LiberationSans-BoldItalic.ttf';
export { default as 'LiberationSans-Italic.ttf' } from 'pdfjs-dist/standard_fonts/LiberationSans-Italic.ttf';
export { default as 'LiberationSans-Regular.ttf' } from 'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf';
export { default as 'jbig2.wasm' } from 'pdfjs-dist/wasm/jbig2.wasm';
export { default as 'openjpeg.wasm' } from 'pdfjs-dist/wasm/openjpeg.wasm';
