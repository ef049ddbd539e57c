import { assertEqual, assertRejects, AWKWARD_NAME, bytes, type Contract } from './contract';

export const filesContract: Contract = {
  async 'writes into missing folders, and replaces a longer file whole'({ files }, at) {
    await files.write(at('a/b/file'), bytes(300_000));
    assertEqual(await files.read(at('a/b/file')), bytes(300_000));
    await files.write(at('a/b/file'), bytes(5));
    assertEqual(await files.read(at('a/b/file')), bytes(5));
  },

  async 'writes only the viewed part of a buffer'({ files }, at) {
    await files.write(at('file'), bytes(100).subarray(10, 13));
    assertEqual([...(await files.read(at('file')))], [10, 11, 12]);
  },

  async 'keeps text as UTF-8 and drops a byte-order mark'({ files }, at) {
    await files.write(at('text'), 'é日😀\r\n');
    assertEqual(await files.size(at('text')), 11);
    assertEqual(await files.readText(at('text')), 'é日😀\r\n');
    await files.write(at('text'), Uint8Array.of(0xef, 0xbb, 0xbf, 0x61));
    assertEqual(await files.readText(at('text')), 'a');
  },

  async 'marks bytes that are not UTF-8'({ files }, at) {
    await files.write(at('text'), Uint8Array.of(0x61, 0xe9, 0x62));
    assertEqual(await files.readText(at('text')), 'a\uFFFDb');
  },

  async 'reads a range, cut short at the end of the file'({ files }, at) {
    await files.write(at('file'), bytes(10));
    assertEqual([...(await files.readRange(at('file'), 2, 3))], [2, 3, 4]);
    assertEqual([...(await files.readRange(at('file'), 8, 5))], [8, 9]);
    assertEqual([...(await files.readRange(at('file'), 20, 5))], []);
  },

  async 'knows a missing path, and does not create it by reading'({ files }, at) {
    await files.makeFolder(at('other'));
    await assertRejects(files.read(at('missing')));
    await assertRejects(files.readText(at('missing')));
    await assertRejects(files.readRange(at('missing'), 0, 1));
    await assertRejects(files.copy(at('missing'), at('copy')));
    await assertRejects(files.move(at('missing'), at('moved')));
    assertEqual(await files.list(at('missing')), []);
    assertEqual(await files.size(at('missing')), null);
    await files.remove(at('missing/below'));
  },

  async 'copies and moves into missing folders'({ files }, at) {
    await files.write(at('first'), 'photo');
    await files.copy(at('first'), at('a/copy'));
    await files.move(at('first'), at('a/b/moved'));
    await files.move(at('a'), at('x/y'));
    assertEqual(await files.readText(at('x/y/copy')), 'photo');
    assertEqual(await files.readText(at('x/y/b/moved')), 'photo');
    assertEqual([await files.size(at('first')), await files.size(at('a'))], [null, null]);
  },

  async 'never copies or moves over a file, or into a folder'({ files }, at) {
    await files.write(at('a/file'), 'a');
    await files.write(at('b/file'), 'b');
    await assertRejects(files.copy(at('a/file'), at('b/file')));
    await assertRejects(files.move(at('a/file'), at('b/file')));
    await assertRejects(files.move(at('a'), at('b')));
    assertEqual(await files.readText(at('a/file')), 'a');
    assertEqual(await files.readText(at('b/file')), 'b');
    assertEqual(await files.list(at('b')), ['file']);
  },

  async 'lists, measures and removes a folder'({ files }, at) {
    await files.write(at('a/one'), bytes(3));
    await files.write(at('a/deep/two'), bytes(4));
    await files.makeFolder(at('a/empty'));
    await files.makeFolder(at('a'));
    assertEqual((await files.list(at('a'))).sort(), ['deep', 'empty', 'one']);
    assertEqual([await files.size(at('a')), await files.size(at('a/empty'))], [7, 0]);
    await files.remove(at('a'));
    assertEqual(await files.size(at('a')), null);
  },

  async 'takes names literally'({ files }, at) {
    const path = at(`${AWKWARD_NAME}/${AWKWARD_NAME}`);
    await files.write(path, 'text');
    assertEqual(await files.list(at(AWKWARD_NAME)), [AWKWARD_NAME]);
    assertEqual([await files.size(path), await files.readText(path)], [4, 'text']);
  },

  async 'reports free space, or that it cannot'({ files }) {
    const free = await files.freeBytes();
    assertEqual(free === null || free > 0, true);
  },
};
