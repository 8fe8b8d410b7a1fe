import { addTracks, restartStores, startStores } from '@test/support/testStores';

describe('loadStores', () => {
  it.each([
    "INSERT OR REPLACE INTO preferences VALUES ('settings', '{')",
    "INSERT INTO ambientMixes VALUES ('id', 'Damaged', '{')",
  ])('loads the library after %s', async (sql) => {
    const app = await startStores();
    const tracks = await addTracks(app, ['A']);
    await app.stores.database.write([{ sql }]);
    expect((await restartStores(app)).stores.library.getState().tracks).toEqual(tracks);
  });
});
