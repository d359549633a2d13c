import { createDocumentationModule } from './documentation/documentation-module';
import type { HostContext, HostModule } from './host-module';
import { createWatchModule } from './watch/watch-module';

export const HOST_MODULE_FACTORIES: ((context: HostContext) => HostModule)[] = [
  createDocumentationModule,
  createWatchModule,
];
