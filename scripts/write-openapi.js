import { writeFileSync } from 'node:fs';
import { describeApi, OPENAPI_FILE } from '#testing/openapi';

writeFileSync(OPENAPI_FILE, `${JSON.stringify(await describeApi(), null, '\t')}\n`);
