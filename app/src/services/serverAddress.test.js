import {Platform} from 'react-native';

const {resolveAddress} = jest.requireActual('./serverAddress');

test('a debug build finds the local server from an emulator or simulator', () => {
  expect(resolveAddress('', true)).toBe(
    {android: 'http://10.0.2.2:3000', ios: 'http://localhost:3000'}[
      Platform.OS
    ],
  );
});

test('a release build accepts only HTTPS', () => {
  expect(resolveAddress('https://shop.example/', false)).toBe(
    'https://shop.example',
  );
  expect(() => resolveAddress('http://shop.example', false)).toThrow(
    'https://',
  );
  expect(() => resolveAddress('', false)).toThrow('https://');
});
