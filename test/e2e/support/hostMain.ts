import express from 'express';

import { startHost } from '../../../dev/host/startHost';
import { PAGE_DIRECTORY } from './buildPage';

// The entry point of a test's host process. It ends with the test runner, however that ends.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

void startHost({
  dataDirectory: process.argv[2] as string,
  port: 0,
  engineNotice: process.env.UNDERTONE_ENGINE_NOTICE || null,
  createPageHandler: async () => express.static(PAGE_DIRECTORY),
}).then((origin) => process.send?.(origin));
