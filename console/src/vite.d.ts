// The parts of `vite/client` that the console uses. The whole of it would also retype the app's assets.
interface ImportMeta {
  readonly env: Record<string, string | undefined>;
  glob<Export>(
    pattern: string,
    options: { query: string; import: string; eager: true; exhaustive: boolean },
  ): Record<string, Export>;
}

declare module '*?url' {
  const url: string;
  export default url;
}

declare module '*?worker&inline' {
  const WorkerConstructor: new () => Worker;
  export default WorkerConstructor;
}

declare module '*.css';
