async function load() {
  const { prepareZXingModule } = await import('barcode-detector');
  // By default it asks a public CDN for this file.
  return prepareZXingModule({ overrides: { locateFile: (file: string) => `/${file}` }, fireImmediately: true });
}

let loading: Promise<unknown> | undefined;

export const prepareDecoder = (): Promise<unknown> =>
  (loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));
