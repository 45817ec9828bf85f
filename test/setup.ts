import fc from 'fast-check';

import { removeTemporaryDirectories } from './test-services';

fc.configureGlobal({ seed: 20_270_110 });

afterAll(removeTemporaryDirectories);
