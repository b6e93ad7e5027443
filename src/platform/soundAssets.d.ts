// Metro resolves a sound file to the id of a bundled asset.
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
