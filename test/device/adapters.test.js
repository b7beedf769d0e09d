import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, NativeModules } from 'react-native';
import Contacts from 'react-native-contacts';
import { moveFile, unlink } from 'react-native-fs';
import { checkMultiple } from 'react-native-permissions';
import { pictures } from 'src/device/pictures';
import Viewfinder from 'src/device/Viewfinder';
import WebPage from 'src/device/WebPage';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-contacts', () => ({ getAll: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/files',
  exists: async () => true,
  mkdir() {},
  writeFile() {},
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: async () => ({
    assets: [{ uri: 'file:///cache/picked.jpg' }],
  }),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: '/cache/shot.jpg' }),
  }),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

beforeEach(() => jest.clearAllMocks());

describe('the address book', () => {
  Object.assign(NativeModules, {
    VerandaPeople: {},
    VerandaLock: {},
    VerandaSystem: {},
  });
  const { addressBook } = require('src/device/people');
  const row = recordID => ({ recordID, displayName: 'Ana', phoneNumbers: [] });

  test('leaves out the owner’s profile', async () => {
    Contacts.getAll.mockResolvedValue(
      ['-1', '9223372034707292161', '7'].map(row),
    );
    expect(await addressBook.read()).toMatchObject([{ id: '7' }]);
  });

  test('is not touched without the permission', async () => {
    checkMultiple.mockResolvedValueOnce({ contacts: 'denied' });
    await expect(addressBook.read()).rejects.toThrow('No access');
    expect(Contacts.getAll).not.toHaveBeenCalled();
  });
});

describe('pictures', () => {
  test('a picked photo moves out of the cache folder', async () => {
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 9, height: 19 });
    const uri = await pictures.pick();
    expect(uri).toMatch('file:///files/wallpapers/own-');
    expect(moveFile).toHaveBeenCalledWith('file:///cache/picked.jpg', uri);
  });

  test('bytes that are not an image leave no file', async () => {
    jest.spyOn(Image, 'getSize').mockRejectedValue(new Error('Undecodable'));
    await expect(pictures.save('today', new Uint8Array(3))).rejects.toThrow();
    expect(moveFile).not.toHaveBeenCalled();
    expect(unlink).toHaveBeenCalledWith(
      expect.stringContaining('/cache/draft-'),
    );
  });
});

test('a photo goes to the gallery and leaves no copy behind', async () => {
  const shutter = createRef();
  render(<Viewfinder ref={shutter} facing="back" />);
  await shutter.current.takePhoto();
  expect(CameraRoll.saveAsset.mock.lastCall[0]).toBe('file:///cache/shot.jpg');
  expect(unlink).toHaveBeenCalledWith('/cache/shot.jpg');
});

test.each([
  ['https://a.example/', true],
  ['http://a.example/', true],
  ['file:///data/secret', false],
  ['intent://pay', false],
])('the web view follows %s: %s', (url, allowed) => {
  render(<WebPage url="https://a.example/" />);
  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(allowed);
});
