// In the browser build, Metro resolves an audio import to its URL.
declare module '*.aac' {
  const url: string;
  export default url;
}
