import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { motion } from '@/theme';

import { Presence, useIsExiting } from './presence';

const onMount = jest.fn();

function Child() {
  useEffect(() => onMount(), []);
  return <Text>{useIsExiting() ? 'exiting' : 'present'}</Text>;
}

const createPresence = (isPresent: boolean) => <Presence>{isPresent && <Child />}</Presence>;
const finishExit = () => act(() => jest.advanceTimersByTime(motion.exitMs));

beforeEach(() => {
  jest.useFakeTimers();
  onMount.mockClear();
  render(createPresence(true));
  screen.rerender(createPresence(false));
});

test('keeps a removed child mounted until its exit ends', () => {
  expect(screen.getByText('exiting')).toBeOnTheScreen();
  expect(onMount).toHaveBeenCalledTimes(1);
  finishExit();
  expect(screen.toJSON()).toBeNull();
});

test('a child that returns during its exit mounts again, and stays', () => {
  screen.rerender(createPresence(true));
  finishExit();
  expect(screen.getByText('present')).toBeOnTheScreen();
  expect(onMount).toHaveBeenCalledTimes(2);
});
