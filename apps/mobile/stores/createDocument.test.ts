import { Platform } from 'react-native';
import * as z from 'zod';
import { device } from '../test/device';
import { createDocument, NotSavedError } from './createDocument';

const openNotes = () => createDocument('notes', z.string(), '');

async function afterRestart() {
  const notes = openNotes();
  await notes.load();
  return notes.useStore.getState().value;
}

describe('on Android, which cannot read back a value over 2 MB', () => {
  let platform: jest.ReplaceProperty<string>;
  beforeEach(() => void (platform = jest.replaceProperty(Platform, 'OS', 'android')));
  afterEach(() => platform.restore());

  test('a larger document is kept whole, wherever its emoji fall, and leaves nothing behind', async () => {
    const notes = openNotes();
    for (const text of ['あ'.repeat(1_300_000), '🌇'.repeat(700_000), `a${'🌇'.repeat(700_000)}`, 'short']) {
      await notes.update(() => text);
      expect((await afterRestart()) === text).toBe(true);
    }
    expect([...device.storage.values()].join('')).toBe('{"format":1,"value":"short"}');
  });

  test('a change that the storage has no room for leaves the last one whole', async () => {
    const [notes, kept] = [openNotes(), 'あ'.repeat(700_000)];
    await notes.update(() => kept);
    await expect(notes.update(() => 'い'.repeat(2_100_000))).rejects.toThrow(NotSavedError);
    expect((await afterRestart()) === kept).toBe(true);
  });
});
