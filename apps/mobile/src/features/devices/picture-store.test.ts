import { waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/create-test-services';
import { getPictureStore } from './picture-store';

test('draws two pictures that are requested together one after the other', async () => {
  const store = getPictureStore(createTestServices());
  const trees = [1, 2].map((id) => ({ rootId: id, nodes: new Map([[id, { id, type: 'canvas' }]]) }));
  const files = Promise.all(trees.map(store.getState().createPictureFile));

  for (const tree of trees) {
    await waitFor(() => expect(store.getState().job?.tree).toBe(tree));
    store.getState().job.finish(btoa(String.fromCharCode(tree.rootId)));
  }

  expect((await files).map(({ bytes }) => [...bytes])).toEqual([[1], [2]]);
});
