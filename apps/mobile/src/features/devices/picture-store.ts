import { fromBase64 } from '@exodus/bytes/base64.js';
import type { ViewTree } from '@twosharp/protocol/view-tree';
import type { ViewNodeOf } from '@twosharp/protocol/views';

import type { SharedFile } from '@/services/file-services';
import { defineStore } from '@/state/define-store';

const RASTERIZE_TIMEOUT_MS = 10_000;

export interface RasterJob {
  tree: ViewTree;
  canvas: ViewNodeOf<'canvas'>;
  /** Receives the PNG file in Base64, or nothing if the platform could not draw it. */
  finish: (base64?: string) => void;
}

interface PictureState {
  /** The canvas that `CanvasRasterizer` is to convert. */
  job: RasterJob | null;
  /** Converts the first image or canvas of a snapshot to a file. */
  createPictureFile: (tree: ViewTree) => Promise<SharedFile>;
}

function createFile(format: string, base64: string): SharedFile {
  return { name: `Picture.${format}`, mimeType: `image/${format}`, bytes: fromBase64(base64) };
}

export const [usePictureStore, getPictureStore] = defineStore<PictureState>(() => (set, get) => {
  // `CanvasRasterizer` draws one job at a time.
  let lastRasterization: Promise<string | undefined> = Promise.resolve(undefined);

  function rasterizeCanvas(tree: ViewTree, canvas: RasterJob['canvas']): Promise<string | undefined> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => job.finish(), RASTERIZE_TIMEOUT_MS);
      const job: RasterJob = {
        tree,
        canvas,
        finish(base64) {
          clearTimeout(timer);
          if (get().job === job) set({ job: null });
          resolve(base64);
        },
      };
      set({ job });
    });
  }

  return {
    job: null,
    async createPictureFile(tree) {
      for (const node of tree.nodes.values()) {
        if (node.type === 'image') {
          const [, format = '', base64 = ''] = node.properties.uri.split(/^data:image\/(\w+);base64,/);
          return createFile(format, base64);
        }
        if (node.type === 'canvas') {
          lastRasterization = lastRasterization.then(() => rasterizeCanvas(tree, node));
          const base64 = await lastRasterization;
          if (base64) return createFile('png', base64);
          break;
        }
      }
      throw new Error('The picture could not be drawn.');
    },
  };
});
