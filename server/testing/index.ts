export { TEST_PASSWORD } from './admin';
export { invoice, TestClient } from './client';
export { extractJpegs, testJpeg } from './jpegs';
export { createMemoryServer } from './memoryServer';
export { startTestServer, type TestServer } from './testServer';
