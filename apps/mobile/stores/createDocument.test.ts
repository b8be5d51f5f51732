import * as z from 'zod';
import { createDocument, NotSavedError } from './createDocument';

test('a change too large for Android to read back is refused, and the last one stays readable', async () => {
  const notes = createDocument('notes', z.string(), '');
  await notes.update(() => 'kept');
  await expect(notes.update(() => 'あ'.repeat(700_000))).rejects.toThrow(NotSavedError);

  const afterRestart = createDocument('notes', z.string(), '');
  await afterRestart.load();
  expect(afterRestart.useStore.getState()).toEqual({ status: 'ready', value: 'kept' });
});
