export { TEST_PASSWORD } from './admin';
export { invoice, TestClient } from './client';
export { jpegsIn, testJpeg } from './jpegs';
export { createMemoryServer, type MemoryServer } from './memoryServer';
export { startTestServer, type DeliveredDocument, type TestServer } from './testServer';
