import { buildEngineOrThrow } from './buildEngine';
import { createNodeEngine, type NodeEngine } from './createNodeEngine';

/** Builds the engine if needed, runs `task` on a new instance, and disposes of the instance. */
export async function withNodeEngine<Result>(
  task: (engine: NodeEngine) => Promise<Result>,
): Promise<Result> {
  await buildEngineOrThrow();
  const engine = createNodeEngine();
  try {
    return await task(engine);
  } finally {
    engine.dispose();
  }
}
