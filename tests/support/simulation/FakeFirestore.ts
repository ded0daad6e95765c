import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import { mapValues, sortBy } from 'es-toolkit';

type Fields = Record<string, unknown>;
type Documents = Map<string, Fields>;
type Snapshot = ReturnType<FakeDocumentReference['readSnapshot']>;

/** Runs `applyEffect` atomically, as one request to the database. */
type RequestRunner = <Result>(applyEffect: () => Result | Promise<Result>) => Promise<Result>;

/** Each transform is a function of the field's stored value. */
export const FakeFieldValue = {
  serverTimestamp: () => () => new Date(),
  increment:
    (amount: number) =>
    (storedValue = 0) =>
      storedValue + amount,
};

const OPERATORS = {
  '==': (left, right) => left === right,
  '<=': (left, right) => left <= right,
};

class FakeWriteBatch {
  private readonly writes: ((documents: Documents) => void)[] = [];

  constructor(private readonly firestore: FakeFirestore) {}

  create({ path }: FakeDocumentReference, fields: Fields) {
    return this.requireExistence(path, false).mergeFields(path, fields);
  }

  set(reference: FakeDocumentReference, fields: Fields) {
    return this.delete(reference).mergeFields(reference.path, fields);
  }

  update({ path }: FakeDocumentReference, fields: Fields) {
    return this.requireExistence(path, true).mergeFields(path, fields);
  }

  delete({ path }: FakeDocumentReference) {
    this.writes.push((documents) => documents.delete(path));
    return this;
  }

  commit() {
    return this.firestore.runRequest(() => this.applyWrites());
  }

  /** Applies every write, or none if a precondition fails. */
  applyWrites() {
    const documents = new Map(this.firestore.documents);
    this.writes.forEach((applyWrite) => applyWrite(documents));
    this.firestore.documents = documents;
  }

  private requireExistence(path: string, mustExist: boolean) {
    this.writes.push((documents) => {
      if (documents.has(path) !== mustExist) {
        throw new Error(`The precondition exists=${mustExist} failed for path=${path}`);
      }
    });
    return this;
  }

  private mergeFields(path: string, fields: Fields) {
    this.writes.push((documents) => {
      const storedFields = documents.get(path);
      const newFields = mapValues(fields, (value, key) =>
        typeof value === 'function' ? value(storedFields?.[key]) : value
      );
      documents.set(path, { ...storedFields, ...newFields });
    });
    return this;
  }
}

class FakeTransaction extends FakeWriteBatch {
  async get(target: FakeDocumentReference | FakeQuery) {
    return target.readSnapshot();
  }
}

class FakeDocumentReference {
  readonly id: string;

  constructor(
    private readonly firestore: FakeFirestore,
    readonly path: string
  ) {
    this.id = posix.basename(path);
  }

  readSnapshot() {
    const fields = this.firestore.documents.get(this.path);
    return { id: this.id, ref: this, exists: fields !== undefined, data: () => fields };
  }

  get() {
    return this.firestore.runRequest(() => this.readSnapshot());
  }

  delete() {
    return this.firestore.batch().delete(this).commit();
  }
}

class FakeQuery {
  constructor(
    private readonly firestore: FakeFirestore,
    private readonly listSnapshots: () => Snapshot[]
  ) {}

  where(field: string, operator: keyof typeof OPERATORS, value: unknown) {
    return new FakeQuery(this.firestore, () =>
      this.listSnapshots().filter((snapshot) => OPERATORS[operator](snapshot.data()[field], value))
    );
  }

  orderBy(field: string) {
    return new FakeQuery(this.firestore, () =>
      sortBy(this.listSnapshots(), [(snapshot) => snapshot.data()[field]])
    );
  }

  select() {
    return this;
  }

  readSnapshot() {
    return { docs: this.listSnapshots() };
  }

  get() {
    return this.firestore.runRequest(() => this.readSnapshot());
  }
}

/** The part of the Admin SDK's Firestore that processing uses. A transaction is one request. */
export class FakeFirestore {
  documents: Documents = new Map();

  constructor(readonly runRequest: RequestRunner) {}

  doc(path: string) {
    return new FakeDocumentReference(this, path);
  }

  collection(collectionPath: string) {
    const query = this.queryCollections((path) => path === collectionPath);
    return Object.assign(query, {
      doc: (id = randomUUID()) => this.doc(`${collectionPath}/${id}`),
    });
  }

  collectionGroup(collectionId: string) {
    return this.queryCollections((path) => posix.basename(path) === collectionId);
  }

  batch() {
    return new FakeWriteBatch(this);
  }

  runTransaction<Result>(applyUpdate: (transaction: FakeTransaction) => Promise<Result>) {
    return this.runRequest(async () => {
      const transaction = new FakeTransaction(this);
      const result = await applyUpdate(transaction);
      transaction.applyWrites();
      return result;
    });
  }

  private queryCollections(matchesCollectionPath: (collectionPath: string) => boolean) {
    return new FakeQuery(this, () =>
      [...this.documents.keys()]
        .filter((path) => matchesCollectionPath(posix.dirname(path)))
        .map((path) => this.doc(path).readSnapshot())
    );
  }
}
