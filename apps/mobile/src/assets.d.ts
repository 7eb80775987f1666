/** babel-plugin-inline-import replaces the import with the file's text. */
declare module '*.svg' {
  const xml: string;
  export default xml;
}
