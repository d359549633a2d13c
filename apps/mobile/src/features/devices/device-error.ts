import type { DeviceReplyStatus } from '@twosharp/protocol/devices';

/** A refusal that the program receives as an exception with the same message. */
export class DeviceError extends Error {
  constructor(
    readonly status: Exclude<DeviceReplyStatus, 'ok'>,
    message: string,
  ) {
    super(message);
  }
}
