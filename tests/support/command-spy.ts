import * as commands from '@/lib/commands/send-command';

const { sendCommand } = commands;
let spy;

afterEach(() => spy?.mockRestore());

/**
 * Routes the app's requests for `commandNames` through the returned mock. The mock receives a
 * function that sends the request, and by default calls it.
 */
export function spyOnCommands(...commandNames) {
  const interceptRequest = jest.fn((sendRequest) => sendRequest());

  spy = jest.spyOn(commands, 'sendCommand').mockImplementation((functions, request) => {
    const sendRequest = () => sendCommand(functions, request);
    return commandNames.includes(request.commandName)
      ? interceptRequest(sendRequest)
      : sendRequest();
  });

  return interceptRequest;
}
