import fc from 'fast-check';
import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { plants } from '../../database/schema';
import { AppError } from '../../domain/errors';
import { describeError } from './describeError';

function getFirstLine(error) {
  return describeError(error).split('\n')[0];
}

it('includes the code of an AppError', () => {
  expect(getFirstLine(new AppError('storageFull', 'Lola.csv'))).toBe('AppError, storageFull');
});

it.each([
  ["Call to function 'FileSystemFile.copy' has been rejected.", 'FileSystemFile.copy'],
  ["Calling the 'copy' function has failed", 'copy'],
])('includes the code and the function of the native error "%s"', (prefix, functionName) => {
  const error = new Error(`${prefix}\n→ Caused by: Lola.csv: open failed: EACCES`);
  error.code = 'ERR_UNABLE_TO_COPY';

  expect(getFirstLine(error)).toBe(`Error, ERR_UNABLE_TO_COPY, ${functionName}, EACCES`);
});

it('includes Hermes frames without their directories', () => {
  const error = new TypeError('Lola');
  error.stack = 'TypeError: Lola\n    at addPlant (address at /var/Areole.app/main.jsbundle:1:42)';

  expect(describeError(error)).toBe('TypeError\n    at addPlant (address at main.jsbundle:1:42)');
});

describe('failed query', () => {
  async function describeDuplicateInsert() {
    const { database } = await createTestContext();
    const plant = createPlantFixture({ name: 'Lola', notes: 'Bought\n    at Lola (fair:1:2)' });
    return database
      .runTransaction((session) => session.insert(plants).values([plant, plant]))
      .catch(describeError);
  }

  it('includes the table and the cause', async () => {
    expect(await describeDuplicateInsert()).toMatch(/insert into "plants".*\nCaused by: .*UNIQUE/s);
  });

  it('omits the parameters', async () => {
    expect(await describeDuplicateInsert()).not.toContain('Lola');
  });
});

it.each([
  ['a message', (text) => new Error(text)],
  ['a cause', (text) => new Error('Outer', { cause: new Error(text) })],
  ['a replaced message', (text) => Object.assign(new Error(text), { message: 'Replaced' })],
  ['a code', (text) => Object.assign(new Error('Failed'), { code: text })],
  ['a thrown string', (text) => text],
  ['a thrown object', (text) => ({ name: text, message: text, stack: text })],
])('omits user text in %s', (_description, createError) => {
  const line = fc.constantFrom('', 'Lola', '    at Lola (Lola.csv:1:2)', 'Error: Lola', '\rLola');
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(describeError(createError(lines.join('\n')))).not.toContain('Lola');
    }),
  );
});

it('stops following a cyclic cause', () => {
  const error = new Error('Cyclic');
  error.cause = error;

  expect(describeError(error).match(/Caused by/g)).toHaveLength(4);
});
