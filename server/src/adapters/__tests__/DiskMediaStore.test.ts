import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/support/createTemporaryDirectory.ts';
import { DiskMediaStore } from '../DiskMediaStore.ts';

const KEY = 'ab12.mp3';

it('reads an inclusive byte range', async () => {
  const store = new DiskMediaStore(await createTemporaryDirectory());
  await store.writeObject(KEY, Buffer.from('0123456789'));

  expect(await text(store.createReadStream(KEY, { start: 2, end: 4 }))).toBe('234');
});

it('never exposes a partly written object', async () => {
  const store = new DiskMediaStore(await createTemporaryDirectory());
  const write = store.writeObject(KEY, Buffer.alloc(20_000_000));

  let firstByteCount = null;
  while (firstByteCount === null) firstByteCount = await store.getByteCount(KEY);
  await write;

  expect(firstByteCount).toBe(20_000_000);
});

it('leaves no file of a deleted object', async () => {
  const rootDirectory = await createTemporaryDirectory();
  const store = new DiskMediaStore(rootDirectory);
  await store.writeObject(KEY, Buffer.from('audio'));

  await store.deleteObject(KEY);

  expect(await readdir(join(rootDirectory, 'ab'))).toEqual([]);
});
