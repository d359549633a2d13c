import type { EngineMessage, MessageOf } from '@twosharp/protocol';

/** A live view of the messages from one `compile` request on: later messages change it. */
export class RunResult {
  constructor(readonly messages: EngineMessage[]) {}

  getMessages<Type extends EngineMessage['type']>(type: Type) {
    return this.messages.filter((message): message is MessageOf<Type> => message.type === type);
  }

  get built() {
    return this.getMessages('built')[0]!;
  }

  get diagnostics() {
    return this.built.diagnostics;
  }

  get errors() {
    return this.diagnostics.filter(({ severity }) => severity === 'error');
  }

  /** Standard output and standard error since the run began. */
  get output() {
    const startIndex = this.messages.findLastIndex(
      (message) => message.type === 'runState' && message.state === 'running',
    );
    return this.messages
      .slice(Math.max(startIndex, 0))
      .map((message) => (message.type === 'console' ? message.text : ''))
      .join('');
  }

  get inlineValues() {
    const updates = this.getMessages('inlineValues').filter(({ buildId }) => buildId === this.built.buildId);
    return (updates.at(-1) ?? this.built).inlineValues;
  }

  /** The latest `runState`. */
  get runState() {
    return this.getMessages('runState').at(-1);
  }

  get exitCode() {
    return this.getMessages('entryPointReturned').at(-1)?.exitCode;
  }

  getInlineText(line: number, path?: string) {
    return this.inlineValues.find((value) => value.line === line && value.path === (path ?? value.path))
      ?.text;
  }
}
