import { buildEngine } from './buildEngine';

void buildEngine().then((result) => {
  if (result.status !== 'ready') {
    console.error(result.message);
    process.exitCode = 1;
  }
});
