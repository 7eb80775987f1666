export const PDFJS_MODULES = [
  'pdfjs-dist/legacy/build/pdf.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.mjs',
];

/**
 * Returns the `execArgv` of a process or thread that runs TypeScript. `preloadedModules` are
 * imported before tsx, which would spend over a second and 300 MB on transforming pdf.js.
 */
export function createNodeArguments(preloadedModules: string[]): string[] {
  return [...preloadedModules, 'tsx'].map((name) => `--import=${import.meta.resolve(name)}`);
}
