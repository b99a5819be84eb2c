import * as commands from '@/lib/commands/send-command';

const sendCommand = jest.spyOn(commands, 'sendCommand');

beforeEach(() => sendCommand.mockClear());

/** The commands that the app has sent during the current test. */
export function listSentCommandNames() {
  return sendCommand.mock.calls.map(([, { commandName }]) => commandName);
}
