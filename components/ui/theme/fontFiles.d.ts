// Metro resolves a font import to an asset id.
declare module '*.otf' {
  const assetId: number;
  export default assetId;
}
