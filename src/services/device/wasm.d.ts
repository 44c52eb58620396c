/** A Metro asset: see metro.config.js. */
declare module '*.wasm' {
  const asset: string
  export default asset
}
