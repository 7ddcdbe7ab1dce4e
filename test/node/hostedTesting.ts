// Jest gives this in place of server/testing, so that a worker loads the server once and not for
// each file. `jest.mock` cannot reach that server; it does reach server/testing/testServer's.
import { onHost } from '../host';

module.exports = onHost('../server/testing/index.ts');
