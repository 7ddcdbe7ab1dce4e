/** 256 MB, in WebAssembly's pages. An ordinary receipt takes about 150 MB, and small print 370. */
const FEWEST_PAGES = 4096;

function createLargestMemory(
  Memory: typeof WebAssembly.Memory,
  limits: WebAssembly.MemoryDescriptor,
): WebAssembly.Memory {
  try {
    return new Memory(limits);
  } catch (error) {
    const maximum = Math.floor((limits.maximum ?? 0) / 2);
    if (maximum < FEWEST_PAGES) throw error;
    return createLargestMemory(Memory, { ...limits, maximum });
  }
}

/**
 * The runtime reserves 4 GB of shared memory, which iOS is reported to refuse, and has no setting
 * for it. From this call on, the worker halves such a request until it is granted.
 */
export function settleForLessMemory(): void {
  WebAssembly.Memory = new Proxy(WebAssembly.Memory, {
    construct: (Memory, [limits]: [WebAssembly.MemoryDescriptor]) =>
      createLargestMemory(Memory, limits),
  });
}
