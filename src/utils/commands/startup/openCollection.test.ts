import { writeFileSync } from 'node:fs';
import { toFilePath } from '../../../../test/fakes/NodeFileStore';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { insertPendingFileDeletions } from '../../database/fileJournalQueries';
import { openCollection } from './openCollection';

it('deletes only the journaled files', async () => {
  const context = await createTestContext();
  for (const fileName of ['journaled.jpg', 'unlisted.jpg']) {
    writeFileSync(toFilePath(context.fileStore.getFileUri('photos', fileName)), '');
  }
  await context.database.runTransaction((session) =>
    insertPendingFileDeletions(session, ['journaled.jpg']),
  );
  await context.database.close();

  await openCollection(context);

  expect(await context.fileStore.listFileNames('photos')).toEqual(['unlisted.jpg']);
});
