/** Cloud Functions by the name that they are deployed under. */
export type FunctionExports = Record<string, object>;
