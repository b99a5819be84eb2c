// Under load the Firestore emulator can corrupt a gRPC listen stream ("Received message larger than
// max"), after which the SDK backs off for a minute. Each failure is still printed.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
