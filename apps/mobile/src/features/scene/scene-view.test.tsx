import { act, fireEvent, screen } from '@testing-library/react-native';
import type { EngineMessage } from '@twosharp/protocol';
import { SCENE_LIMITS } from '@twosharp/protocol/scene';
import { useImperativeHandle, useState } from 'react';
import { AppState } from 'react-native';

import { getRunStore } from '@/features/run/run-store';
import type { PageViewProps } from '@/services/core-services';

import { createTestServices } from '../../../test/create-test-services';
import { renderWithServices } from '../../../test/render-with-services';
import { SceneView } from './scene-view';

function renderSceneView() {
  const pages: { commands: string[]; props: PageViewProps }[] = [];
  function PageView(props: PageViewProps) {
    const [index] = useState(() => pages.push({ commands: [], props }) - 1);
    useImperativeHandle(props.ref, () => {
      pages[index].props = props;
      return { postMessage: (text) => pages[index].commands.push(text), requestFocus: jest.fn() };
    });
    return null;
  }

  const listeners = new Set<(message: EngineMessage) => void>();
  const engine = {
    compile: jest.fn(),
    send: jest.fn(),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const renderViews = (count: number) => (
    <>
      {Array.from({ length: count }, (_, key) => (
        <SceneView key={key} sceneId={3} />
      ))}
    </>
  );
  const services = createTestServices({ engine, PageView });
  const { rerender } = renderWithServices(renderViews(1), services);
  const postPageEvent = (event: string) => act(() => pages.at(-1).props.onMessage(event));
  postPageEvent('ready');
  return {
    pages,
    services,
    engine,
    postPageEvent,
    setViewCount: (count: number) => rerender(renderViews(count)),
    sendPayload: (payload: string, channel = 'scene/3') =>
      act(() => listeners.forEach((listener) => listener({ type: 'programMessage', channel, payload }))),
  };
}

test('a tick reaches the program, and only one frame of that scene comes back', () => {
  const { pages, engine, postPageEvent, sendPayload } = renderSceneView();
  postPageEvent('tick:1 0 0');
  sendPayload('other scene', 'scene/4');
  sendPayload('first');
  sendPayload('unrequested');
  expect(engine.send.mock.calls).toEqual([[{ type: 'programEvent', channel: 'scene/3', payload: '1 0 0' }]]);
  expect(pages[0].commands).toEqual(['play', 'program:first']);
});

test('an oversized frame shows an error, which the next good scene clears', () => {
  const { pages, postPageEvent, sendPayload } = renderSceneView();
  postPageEvent('tick:1 0 0');
  sendPayload('x'.repeat(SCENE_LIMITS.frameLength + 1));
  expect(pages[0].commands).toEqual(['play']);
  expect(screen.getByText('Can’t draw this scene')).toBeTruthy();
  postPageEvent('drawn');
  expect(screen.queryByText('Can’t draw this scene')).toBeNull();
});

test('a view that has no picture yet says so when the program has crashed', () => {
  const { services } = renderSceneView();
  expect(screen.getByText('Waiting for the scene')).toBeTruthy();
  act(() => getRunStore(services).setState({ runState: 'crashed' }));
  expect(screen.getByText('The game has stopped')).toBeTruthy();
});

test('a view sleeps while a newer one shows the same scene', () => {
  const { pages, setViewCount } = renderSceneView();
  setViewCount(2);
  setViewCount(1);
  expect(pages[0].commands).toEqual(['play', 'sleep', 'play']);
});

test('a view sleeps while the app is in the background', () => {
  const { pages } = renderSceneView();
  const listener = jest.mocked(AppState.addEventListener).mock.calls.at(-1)[1];
  for (const state of ['background', 'active'] as const) {
    AppState.currentState = state;
    act(() => listener(state));
  }
  expect(pages[0].commands).toEqual(['play', 'sleep', 'play']);
});

test('a dead page is replaced, but one that keeps dying waits for the user', () => {
  const { pages, postPageEvent } = renderSceneView();
  const terminatePage = () => act(() => pages.at(-1).props.onTerminated());
  terminatePage();
  postPageEvent('ready');
  expect(pages[1].commands).toEqual(['play']);

  terminatePage();
  terminatePage();
  expect(pages).toHaveLength(3);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(pages).toHaveLength(4);
});
