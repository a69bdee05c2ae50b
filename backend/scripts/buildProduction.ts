import path from 'node:path';

import { buildFunctions } from './buildFunctions';

void buildFunctions({
  entryPoint: path.resolve(__dirname, '../src/index.ts'),
  outputDirectory: path.resolve(__dirname, '../dist'),
});
