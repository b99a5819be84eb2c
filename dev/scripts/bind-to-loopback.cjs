// Preloaded into Expo's CLI. Its --localhost option changes only the advertised address: the server
// still listens on every interface, and no option sets its host.
const { Server } = require('node:http');

const { listen } = Server.prototype;

Server.prototype.listen = function listenOnLoopback(port, host = '127.0.0.1', ...rest) {
  return listen.call(this, port, host, ...rest);
};
