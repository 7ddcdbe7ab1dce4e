/** Beside the page. The build writes it under this name. */
export const OCR_WORKER = 'ocr-worker';
export const OCR_ROOT = 'ocr/';

export const OCR_FILES = {
  runtime: 'ort-wasm-simd-threaded.wasm',
  detection: 'ch_PP-OCRv4_det_infer.onnx',
  recognition: 'ch_PP-OCRv4_rec_infer.onnx',
  characters: 'ppocr_keys_v1.txt',
} as const;

/** The folder names every version in it, so that its files can be cached for good. */
export function ocrFolder(runtimeVersion: string | undefined): string {
  return `${OCR_ROOT}ppocr4-ort${runtimeVersion}/`;
}
