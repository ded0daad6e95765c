import { resetFakeServer } from './fakeServer';

jest.mock('~/database/createFirestoreListener', () => ({
  createFirestoreListener: () => jest.requireActual('./fakeServer').listenToFakeServer,
}));

jest.mock('firebase/auth', () => ({ signInWithCustomToken: jest.fn() }));

jest.mock('firebase/functions', () => ({
  httpsCallable: (_functions, name) => (request) =>
    jest.requireActual('./fakeServer').callFakeServer(name, request),
}));

// A write never settles unless a test gives it a result, so a queued change stays pending.
jest.mock('firebase/firestore', () => {
  let referenceCount = 0;
  function createReference(_parent, ...segments) {
    referenceCount += 1;
    return { id: `generated-${referenceCount}`, path: segments.join('/') };
  }
  function createUnsettledMock() {
    return jest.fn(() => new Promise(() => {}));
  }
  return {
    collection: createReference,
    doc: createReference,
    arrayRemove: (...values) => ({ arrayRemove: values }),
    arrayUnion: (...values) => ({ arrayUnion: values }),
    serverTimestamp: () => 'serverTimestamp',
    disableNetwork: jest.fn(),
    enableNetwork: jest.fn(),
    onSnapshot: jest.fn(() => () => {}),
    addDoc: createUnsettledMock(),
    deleteDoc: createUnsettledMock(),
    getDocFromServer: createUnsettledMock(),
    runTransaction: createUnsettledMock(),
    setDoc: createUnsettledMock(),
    updateDoc: createUnsettledMock(),
    writeBatch: () => ({ set: jest.fn().mockReturnThis(), commit: createUnsettledMock() }),
  };
});

afterEach(resetFakeServer);
