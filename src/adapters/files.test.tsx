import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { FakeClock } from '../../test/fakes/FakeClock';
import { openAppDatabase } from './database';
import { fileExporter } from './fileExporter';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';

// expo-file-system runs over the in-memory file system that it ships for tests.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: () => ({ closeSync() {} }) }));

const GB = 1024 ** 3;
const CLIP_REQUEST = { path: 'clips/a.mp4', fileName: 'Drive 14.22.mp4', mimeType: 'video/mp4' };

let containerCount = 0;

/** Points the library at a new, empty document directory, as iOS does after an update. */
function replaceDocumentDirectory() {
  const directory = new Directory(`file:///container-${++containerCount}/Documents/`);
  directory.create({ intermediates: true });
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(directory);
  return directory;
}

function writeFile(path, content) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

const setFreeBytes = (bytes) =>
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(bytes);
const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

beforeEach(() => {
  replaceDocumentDirectory();
  setFreeBytes(50 * GB);
});

describe('the file store', () => {
  it('finds a stored path after the document directory has moved', () => {
    const previousUri = fileStore.resolveUri('clips/a.mp4');
    replaceDocumentDirectory();
    const movedFile = writeFile('clips/a.mp4', 'video');
    expect(fileStore.resolveUri('clips/a.mp4')).toBe(movedFile.uri);
    expect(movedFile.uri).not.toBe(previousUri);
    expect(fileStore.getSizeBytes('clips/a.mp4')).toBe(5);
  });

  it('lists files and no directories', () => {
    writeFile('clips/my clip.mp4', 'video');
    fileStore.createDirectory('clips/nested');
    expect(fileStore.listFileNames('clips')).toEqual(['my clip.mp4']);
  });

  it('does not report a full disk when the free space cannot be read', () => {
    setFreeBytes(null);
    expect(fileStore.getFreeBytes()).toBe(Infinity);
  });

  it('lists nothing in a missing directory', () => {
    expect(fileStore.listFileNames('clips')).toEqual([]);
  });

  it('keeps the files of a directory that is created again', () => {
    writeFile('clips/a.mp4', 'video');
    fileStore.createDirectory('clips');
    expect(fileStore.listFileNames('clips')).toEqual(['a.mp4']);
  });

  it('has no size for a file that was deleted, even twice', () => {
    writeFile('clips/a.mp4', 'video');
    fileStore.deleteFile('clips/a.mp4');
    fileStore.deleteFile('clips/a.mp4');
    expect(fileStore.getSizeBytes('clips/a.mp4')).toBeNull();
  });
});

describe('the file picker', () => {
  it('resolves null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickFile()).toBeNull();
  });

  it("gives the file's original name, size and content", async () => {
    const { uri } = writeFile('0F3A.gpx', 'abc');
    const assets = [{ uri, name: 'Alps.gpx' }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    const file = await filePicker.pickFile();
    expect(file).toMatchObject({ name: 'Alps.gpx', sizeBytes: 3 });
    expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
  });

  it('decodes the name of a file that another app handed over', async () => {
    const { uri } = writeFile('Inbox/Col du Galibier.gpx', 'abc');
    expect((await filePicker.openFile(uri)).name).toBe('Col du Galibier.gpx');
  });

  it('moves a handed-over file out of the inbox', async () => {
    const { uri } = writeFile('Inbox/Alps.gpx', 'abc');
    const file = await filePicker.openFile(uri);
    expect(fileStore.listFileNames('Inbox')).toEqual([]);
    expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
  });

  it('rejects a handed-over file that is gone', async () => {
    await expect(filePicker.openFile('file:///gone.gpx')).rejects.toThrow('readable file');
  });
});

describe('the file exporter', () => {
  it("shares the clip's bytes under the requested name", async () => {
    writeFile('clips/a.mp4', 'video');
    await fileExporter.shareFile(CLIP_REQUEST);
    expect(getSharedFile().name).toBe('Drive 14.22.mp4');
    expect(getSharedFile().textSync()).toBe('video');
  });

  it('shares the clip in place when a copy could stop the recording', async () => {
    const original = writeFile('clips/a.mp4', 'video');
    setFreeBytes(1.5 * GB);
    await fileExporter.shareFile(CLIP_REQUEST);
    expect(getSharedFile().uri).toBe(original.uri);
  });

  it('deletes the previous export', async () => {
    writeFile('clips/a.mp4', 'video');
    await fileExporter.shareFile(CLIP_REQUEST);
    const previousExport = getSharedFile();
    await fileExporter.shareText({ content: '<gpx/>', fileName: 'a.gpx', mimeType: 'text/xml' });
    expect(getSharedFile().textSync()).toBe('<gpx/>');
    expect(previousExport.exists).toBe(false);
  });

  it('saves the original file to Photos', async () => {
    const original = writeFile('clips/a.mp4', 'video');
    await fileExporter.saveVideoToPhotos('clips/a.mp4');
    expect(Asset.create).toHaveBeenLastCalledWith(original.uri);
  });
});

describe('replaceDatabase', () => {
  it('keeps the damaged files under another name and restarts the app', async () => {
    writeFile('SQLite/wayreel.db', 'damaged');
    writeFile('SQLite/wayreel.db-wal', 'log');
    const clock = new FakeClock();
    await openAppDatabase({ clock }).replaceDatabase();
    const keptName = `damaged-${clock.getWallTimeMs()}.db`;
    expect(fileStore.listFileNames('SQLite').sort()).toEqual([keptName, `${keptName}-wal`]);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
