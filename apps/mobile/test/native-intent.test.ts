import { redirectSystemPath } from '@/app/+native-intent';

test('a file URL never becomes a route', () => {
  expect(redirectSystemPath({ path: 'file:///Inbox/Main.cs', initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'content://provider/1', initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'twosharp://expo-sharing', initial: false })).toBeNull();
});

test('any other URL reaches the router', () => {
  expect(redirectSystemPath({ path: 'twosharp://privacy', initial: false })).toBe('twosharp://privacy');
});
